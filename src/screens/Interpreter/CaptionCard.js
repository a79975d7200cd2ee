import Gauge from 'lucide-react-native/icons/gauge';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Chip } from '../../components/common/Chip';
import { Spinner } from '../../components/common/Spinner';
import { Text } from '../../components/common/Text';
import { LevelBars } from '../../components/session/LevelBars';
import { VoiceSettingsSheet } from '../../components/voice/VoiceSettingsSheet';
import { useAppStore } from '../../context/AppContext';
import { usePalette } from '../../context/PaletteContext';
import { getVoiceSettings } from '../../services/playback/getVoiceSettings';
import { selectMicrophoneStatus } from '../../stores/sessionSelectors';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { Caption } from './Caption';

function MicrophoneStatus() {
  const { t } = useTranslation();
  const palette = usePalette();
  const status = useAppStore('session', selectMicrophoneStatus);
  const color = status === 'paused' ? 'warning' : 'primary';

  return (
    <View style={styles.status}>
      {status === 'starting' && <Spinner />}
      {status === 'listening' && <LevelBars />}
      {status === 'paused' && <MicOff size={16} color={palette.warning} />}
      <Text
        variant="overline"
        color={color}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {t(`microphone.${status}`)}
      </Text>
    </View>
  );
}

/** The microphone's state and the live caption, with the mute and speed controls. */
export function CaptionCard() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isMuted = useAppStore('session', state => state.isMuted);
  const setMuted = useAppStore('session', state => state.setMuted);
  const speedIncrease = useAppStore('playback', state => state.speedIncrease);
  const speed = useAppStore(
    'preferences',
    state => getVoiceSettings(state, 'interpreter').speed,
  );
  const speedLabel = t('voice.speedValue', { speed: speed + speedIncrease });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <MicrophoneStatus />
        <Chip
          role="switch"
          aria-checked={isMuted}
          aria-label={t('interpreter.captionsOnly')}
          icon={isMuted ? VolumeX : Volume2}
          label={isMuted ? t('interpreter.captionsOnly') : undefined}
          tone={isMuted ? 'warning' : 'neutral'}
          onPress={() => setMuted(!isMuted)}
          style={styles.muteChip}
        />
        {!isMuted && (
          <Chip
            icon={Gauge}
            label={speedLabel}
            aria-label={`${t('interpreter.voiceAndSpeed')}, ${speedLabel}`}
            tone={speedIncrease > 0 ? 'primary' : 'neutral'}
            hasTabularDigits
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      <Caption />
      {isSheetOpen && (
        <VoiceSettingsSheet
          mode="interpreter"
          title={t('interpreter.voiceAndSpeed')}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  status: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  muteChip: { flexShrink: 1 },
});
