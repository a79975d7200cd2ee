import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { StartControls } from '../../components/session/StartControls';
import { useAppStore } from '../../context/AppContext';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

export function ReviewFooter({ mode, hasUnsavedPhrases }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const continueSession = useAppStore(
    'session',
    state => state.continueSession,
  );
  const isSaving = useAppStore(
    'favorites',
    state => state.pendingSaveCount > 0,
  );

  return (
    <>
      {hasUnsavedPhrases && (
        <Text
          variant="secondary"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.note}
        >
          {t('review.discardNote')}
        </Text>
      )}
      <StartControls
        mode={mode}
        label={t('review.continue')}
        tone="primary"
        onStart={continueSession}
      >
        <Button
          label={t('common.done')}
          isBusy={isSaving}
          onPress={() => navigation.goBack()}
        />
      </StartControls>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginBottom: -spacing.xs },
});
