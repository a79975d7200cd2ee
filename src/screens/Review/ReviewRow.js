import Bookmark from 'lucide-react-native/icons/bookmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { IconLabel } from '../../components/common/IconLabel';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { PhraseTexts } from '../../components/session/PhraseTexts';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useFavoriteToggle } from '../../hooks/useFavoriteToggle';
import { usePhrasePlayback } from '../../hooks/usePhrasePlayback';
import { spacing } from '../../theme/metrics';

function PhraseActions({ phrase }) {
  const { t } = useTranslation();
  const { isPlaying, togglePlayback } = usePhrasePlayback(phrase);
  const { isSaved, toggleFavorite } = useFavoriteToggle(phrase);
  const { isNarrow } = useCompactLayout();
  const saveLabel = t(isSaved ? 'common.saved' : 'common.save');

  return (
    <View style={styles.actions}>
      <PressableArea onPress={togglePlayback}>
        <IconLabel
          icon={isPlaying ? Square : RotateCcw}
          color="primary"
          variant="secondaryStrong"
          label={t(isPlaying ? 'common.stop' : 'phrase.replay')}
        />
      </PressableArea>
      <Text variant="secondary" color="textSecondary" style={styles.delay}>
        {phrase.delayMs !== null &&
          t('phrase.delay', { seconds: phrase.delayMs / 1000 })}
      </Text>
      <Chip
        role="checkbox"
        aria-checked={isSaved}
        icon={Bookmark}
        isIconFilled={isSaved}
        tone={isSaved ? 'primarySolid' : 'neutral'}
        aria-label={saveLabel}
        label={isNarrow ? undefined : saveLabel}
        onPress={toggleFavorite}
      />
    </View>
  );
}

function ReviewRowContent({ phrase }) {
  return (
    <View style={styles.row}>
      <PhraseTexts phrase={phrase} />
      {phrase.status === 'translated' && <PhraseActions phrase={phrase} />}
    </View>
  );
}

export const ReviewRow = memo(ReviewRowContent);

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  delay: { flexGrow: 1 },
});
