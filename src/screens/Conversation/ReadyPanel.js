import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { LanguageButton } from '../../components/language/LanguageButton';
import { StartStatus } from '../../components/session/StartStatus';
import { LANGUAGES } from '../../constants/languages';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useLanguagePicker } from '../../hooks/useLanguagePicker';
import { useModeSettings } from '../../hooks/useModeSettings';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { PanelFrame } from './PanelFrame';

/** A panel before Start. Only its text rotates, because the phone's owner chooses both languages. */
export function ReadyPanel({ side, language, tone, isRotated, children }) {
  const { t } = useTranslation();
  const { isShort } = useCompactLayout();
  const [settings, onChange] = useModeSettings('conversation');
  const openPicker = useLanguagePicker({
    ...settings,
    mode: 'conversation',
    onChange,
  });
  const isOwnSide = side === 'sourceLang';

  return (
    <PanelFrame
      tone={tone}
      header={
        <>
          <LanguageButton
            language={language}
            labelKey={`conversation.languageLabels.${side}`}
            tone={tone}
            onPress={() => openPicker(side)}
            style={styles.languageButton}
          />
          <Text
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t(`conversation.sides.${side}`)}
          </Text>
        </>
      }
      footer={children}
    >
      {isOwnSide ? (
        <View style={styles.content}>
          <Text variant={isShort ? 'secondaryStrong' : 'phrase'} isCentered>
            {t('conversation.readyMessage')}
          </Text>
          {!isShort && <StartStatus mode="conversation" />}
        </View>
      ) : (
        <View
          style={[
            styles.content,
            styles.farContent,
            isRotated && styles.rotated,
          ]}
        >
          <Text
            variant={isShort ? 'headline' : 'turn'}
            color={tone}
            language={language}
            isCentered
          >
            {LANGUAGES[language].nativeName}
          </Text>
        </View>
      )}
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  languageButton: { flexShrink: 1 },
  content: { flex: 1, justifyContent: 'center', gap: spacing.sm },
  farContent: { marginBottom: spacing.xl },
  rotated: { transform: [{ rotate: '180deg' }] },
});
