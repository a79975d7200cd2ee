import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { LanguageAvatar } from '../../components/language/LanguageAvatar';
import { LevelBars } from '../../components/session/LevelBars';
import { ReplayButton } from '../../components/session/ReplayButton';
import { LANGUAGES } from '../../constants/languages';
import { useAppStore, useStores } from '../../context/AppContext';
import { PANEL_PROMPTS } from '../../i18n/panelPrompts';
import { getPanelState } from '../../services/session/getPanelState';
import { spacing } from '../../theme/metrics';
import { PanelFrame } from './PanelFrame';
import { PanelText } from './PanelText';

/** A panel of a running conversation. Its prompts are in `language`, for the person facing it. */
export function LivePanel({ side, language, tone, isRotated, children }) {
  const { t } = useTranslation();
  const { selectTurn, finishTurn } = useStores().session.getState();
  const autoTurn = useAppStore(
    'preferences',
    state => state.conversation.autoTurn,
  );
  const panel = useAppStore(
    'session',
    useShallow(session => getPanelState(session, language, autoTurn)),
  );
  const prompt = PANEL_PROMPTS[language][panel.promptName];
  const selectOwnTurn = () => selectTurn(language);
  const isCaptionShown = panel.textType === 'caption';
  const isOwnSide = side === 'sourceLang';

  const header = (
    <>
      <PressableArea
        role="radio"
        aria-checked={panel.isOwnTurn}
        aria-label={t('conversation.turnLabel', {
          language: t(`languages.${language}`),
        })}
        onPress={selectOwnTurn}
        style={styles.speaker}
      >
        <LanguageAvatar
          language={language}
          tone={panel.isActive ? `${tone}Solid` : tone}
        />
        <View style={styles.speakerTexts}>
          <Text variant="label" language={language}>
            {LANGUAGES[language].nativeName}
          </Text>
          {panel.text && !isCaptionShown && (
            <Text
              variant="secondaryStrong"
              color={panel.isListening ? tone : 'textSecondary'}
              language={language}
            >
              {prompt}
            </Text>
          )}
        </View>
        {panel.isListening && <LevelBars color={tone} />}
      </PressableArea>
      {isCaptionShown && (
        <Button
          size="small"
          tone={`${tone}Solid`}
          icon={Check}
          label={PANEL_PROMPTS[language].done}
          language={language}
          onPress={finishTurn}
        />
      )}
      {!isCaptionShown && panel.phrase?.status === 'translated' && (
        <ReplayButton playingTone="plainStrong" phrase={panel.phrase} />
      )}
    </>
  );

  return (
    <PanelFrame
      tone={tone}
      isActive={panel.isActive}
      isRotated={isRotated}
      header={header}
      footer={children}
    >
      <PanelText
        text={panel.text ?? prompt}
        textType={panel.textType}
        promptColor={panel.isListening ? tone : 'textSecondary'}
        language={language}
        onPress={selectOwnTurn}
      >
        {isOwnSide &&
          panel.textType === 'source' &&
          panel.phrase.status === 'failed' && (
            <Badge
              tone="danger"
              label={t('phrase.failed')}
              style={styles.failure}
            />
          )}
      </PanelText>
    </PanelFrame>
  );
}

const styles = StyleSheet.create({
  speaker: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  speakerTexts: { flexShrink: 1, alignItems: 'flex-start' },
  failure: { alignSelf: 'flex-start', marginBottom: spacing.xs },
});
