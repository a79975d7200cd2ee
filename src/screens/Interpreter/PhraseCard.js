import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { PhraseTexts } from '../../components/session/PhraseTexts';
import { ReplayButton } from '../../components/session/ReplayButton';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { usePhrasePlayback } from '../../hooks/usePhrasePlayback';
import { spacing } from '../../theme/metrics';

function PhraseCardContent({ phrase }) {
  const { isShort } = useCompactLayout();
  const { isPlaying } = usePhrasePlayback(phrase);

  return (
    <Card isTinted={isPlaying} style={styles.card}>
      <View style={styles.texts}>
        <PhraseTexts
          phrase={phrase}
          variant={isPlaying && !isShort ? 'headline' : 'phrase'}
        />
      </View>
      {phrase.status === 'translated' && (
        <ReplayButton phrase={phrase} playingTone="plainPrimary" />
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
});
