import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { PhraseTexts } from '../../components/session/PhraseTexts';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { usePhrasePlayback } from '../../hooks/usePhrasePlayback';
import { spacing } from '../../theme/metrics';

function PhraseCardContent({ phrase }) {
  const { t } = useTranslation();
  const { isShort } = useCompactLayout();
  const { isPlaying, playText } = usePhrasePlayback(phrase);

  return (
    <Card isTinted={isPlaying} style={styles.card}>
      <View style={styles.texts}>
        <PhraseTexts
          phrase={phrase}
          variant={isPlaying && !isShort ? 'headline' : 'phrase'}
        />
      </View>
      {phrase.status === 'translated' && (
        <IconButton
          icon={isPlaying ? Volume2 : RotateCcw}
          iconSize={18}
          tone={isPlaying ? 'plainPrimary' : 'plain'}
          label={t('phrase.replay')}
          onPress={playText}
          style={styles.replay}
        />
      )}
    </Card>
  );
}

export const PhraseCard = memo(PhraseCardContent);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  replay: { marginRight: -spacing.sm },
});
