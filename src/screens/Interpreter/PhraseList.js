import ArrowDown from 'lucide-react-native/icons/arrow-down';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAppStore } from '../../context/AppContext';
import { LIST_VIEWPORT_COUNT, spacing } from '../../theme/metrics';
import { PhraseCard } from './PhraseCard';

// Within this distance of the newest phrase the list follows it; beyond, it holds still.
const FOLLOW_DISTANCE = 48;
const SCROLL_ANCHOR = { minIndexForVisible: 0 };

function renderPhrase({ item }) {
  return <PhraseCard phrase={item} />;
}

/** The session's phrases, newest at the bottom. Inverted, so that no older row is measured. */
export function PhraseList() {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const phrases = useAppStore('session', state => state.phrases);
  const newestFirst = useMemo(() => phrases.toReversed(), [phrases]);

  if (phrases.length === 0) {
    return (
      <ScrollContent>
        <EmptyState icon={AudioLines} message={t('interpreter.noPhrases')} />
      </ScrollContent>
    );
  }
  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        inverted
        data={newestFirst}
        renderItem={renderPhrase}
        windowSize={LIST_VIEWPORT_COUNT}
        maintainVisibleContentPosition={isFollowing ? undefined : SCROLL_ANCHOR}
        removeClippedSubviews={false}
        onScroll={({ nativeEvent }) =>
          setIsFollowing(nativeEvent.contentOffset.y <= FOLLOW_DISTANCE)
        }
        contentContainerStyle={styles.content}
      />
      {!isFollowing && (
        <Chip
          icon={ArrowDown}
          tone="primarySolid"
          label={t('interpreter.showNewest')}
          onPress={() =>
            listRef.current.scrollToOffset({ offset: 0, animated: false })
          }
          style={styles.newestChip}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  newestChip: { position: 'absolute', bottom: 0, alignSelf: 'center' },
});
