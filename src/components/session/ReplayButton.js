import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePhrasePlayback } from '../../hooks/usePhrasePlayback';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';

/** Replays `phrase`, at the trailing edge of a card. It shows a loudspeaker while the phrase plays. */
export function ReplayButton({ phrase, playingTone }) {
  const { t } = useTranslation();
  const { isPlaying, playText } = usePhrasePlayback(phrase);
  return (
    <IconButton
      icon={isPlaying ? Volume2 : RotateCcw}
      iconSize={18}
      tone={isPlaying ? playingTone : 'plain'}
      label={t('phrase.replay')}
      onPress={playText}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.sm },
});
