import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Dialog } from '../../components/common/Dialog';
import { Text } from '../../components/common/Text';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { StartControls } from '../../components/session/StartControls';
import { useAppStore } from '../../context/AppContext';
import { useFavoriteActions } from '../../hooks/useFavoriteActions';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { ReviewList } from './ReviewList';
import { useReviewExit } from './useReviewExit';
import { useUnsavedPhrases } from './useUnsavedPhrases';

export function ReviewScreen({ navigation }) {
  const { t } = useTranslation();
  const mode = useAppStore('session', state => state.mode);
  const { saveFavorites } = useFavoriteActions();
  const unsavedPhrases = useUnsavedPhrases();
  const exit = useReviewExit(unsavedPhrases.length);
  const saveAllPhrases = () => saveFavorites(unsavedPhrases);
  if (!mode) {
    return null;
  }

  async function saveAllAndClose() {
    exit.cancelDiscard();
    if (await saveAllPhrases()) {
      exit.discardSession();
    }
  }

  return (
    <ModalScreen
      title={t('review.title')}
      headerAction={
        unsavedPhrases.length > 0 && (
          <Button
            size="small"
            tone="plainPrimary"
            label={t('review.saveAll')}
            onPress={saveAllPhrases}
            style={styles.saveAll}
          />
        )
      }
      footer={
        <>
          <Text
            variant="secondary"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.note}
          >
            {t('review.discardNote')}
          </Text>
          <StartControls
            mode={mode}
            label={t('review.continue')}
            tone="primary"
            onStart={exit.continueSession}
          >
            <Button
              label={t('common.done')}
              onPress={() => navigation.goBack()}
            />
          </StartControls>
        </>
      }
    >
      <ReviewList mode={mode} />
      {exit.isConfirmingDiscard && (
        <Dialog
          icon={Trash2}
          iconTone="danger"
          title={t('review.discardTitle', { count: unsavedPhrases.length })}
          message={t('review.discardMessage')}
          actions={[
            { label: t('review.saveAll'), onPress: saveAllAndClose },
            {
              label: t('common.discard'),
              tone: 'danger',
              onPress: exit.discardSession,
            },
            { label: t('common.cancel'), onPress: exit.cancelDiscard },
          ]}
          onClose={exit.cancelDiscard}
        />
      )}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  saveAll: { flexShrink: 1, marginRight: -spacing.lg },
  note: { marginBottom: -spacing.xs },
});
