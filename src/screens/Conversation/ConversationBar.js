import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/common/Badge';
import { IconButton } from '../../components/common/IconButton';
import { PressableArea } from '../../components/common/PressableArea';
import { SwitchTrack } from '../../components/common/SwitchTrack';
import { Text } from '../../components/common/Text';
import { useAppStore } from '../../context/AppContext';
import { useModeSettings } from '../../hooks/useModeSettings';
import { usePreference } from '../../hooks/usePreference';
import { selectMicrophoneStatus } from '../../stores/sessionSelectors';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

const BADGE_BY_STATUS = {
  starting: { icon: Mic, tone: 'primary' },
  listening: { icon: Mic, tone: 'success' },
  translating: { icon: Languages, tone: 'primary' },
  paused: { icon: MicOff, tone: 'warning' },
};

function MicrophoneBadge() {
  const { t } = useTranslation();
  const status = useAppStore('session', session =>
    session.phrases.at(-1)?.status === 'translating'
      ? 'translating'
      : selectMicrophoneStatus(session),
  );
  return (
    <Badge
      isCompact
      {...BADGE_BY_STATUS[status]}
      label={t(`microphone.${status}`)}
    />
  );
}

/** The row between the panels: the microphone's state or Swap, Auto-turn and the rotation. */
export function ConversationBar({ isRunning }) {
  const { t } = useTranslation();
  const [{ sourceLang, targetLang, autoTurn }, updateSettings] =
    useModeSettings('conversation');
  const [isRotated, setIsRotated] = usePreference('isFarPanelRotated');

  return (
    <View style={styles.bar}>
      <View style={styles.leading}>
        {isRunning ? (
          <MicrophoneBadge />
        ) : (
          <IconButton
            icon={ArrowUpDown}
            iconSize={18}
            tone="primarySolid"
            label={t('languageBar.swap')}
            onPress={() =>
              updateSettings({ sourceLang: targetLang, targetLang: sourceLang })
            }
          />
        )}
      </View>
      <PressableArea
        role="switch"
        aria-checked={autoTurn}
        aria-label={t('audio.autoTurn')}
        onPress={() => updateSettings({ autoTurn: !autoTurn })}
        style={styles.autoTurn}
      >
        <Text
          variant="secondaryStrong"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('audio.autoTurn')}
        </Text>
        <SwitchTrack isOn={autoTurn} />
      </PressableArea>
      <IconButton
        role="switch"
        aria-checked={isRotated}
        icon={RotateCwSquare}
        iconSize={18}
        tone="surface"
        label={t('conversation.rotatePanel')}
        onPress={() => setIsRotated(!isRotated)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  leading: { flex: 1, alignItems: 'flex-start' },
  autoTurn: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
