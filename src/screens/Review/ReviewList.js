import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/common/CardSegment';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/common/SearchField';
import { TranslationAttribution } from '../../components/language/TranslationAttribution';
import { StopReasonBanner } from '../../components/session/StopReasonBanner';
import { useAppStore } from '../../context/AppContext';
import { searchPhrases } from '../../services/session/searchPhrases';
import { LIST_VIEWPORT_COUNT, spacing } from '../../theme/metrics';
import { ReviewRow } from './ReviewRow';
import { SessionSummary } from './SessionSummary';

const MIN_SEARCHABLE_PHRASE_COUNT = 8;

export function ReviewList({ mode }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const phrases = useAppStore('session', state => state.phrases);
  const matchingPhrases = useMemo(
    () => searchPhrases(phrases, query),
    [phrases, query],
  );

  return (
    <>
      {/* Outside the list, so that the keyboard leaves room for the matches. */}
      {phrases.length >= MIN_SEARCHABLE_PHRASE_COUNT && (
        <SearchField
          label={t('review.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      )}
      <FlatList
        data={matchingPhrases}
        windowSize={LIST_VIEWPORT_COUNT}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          query === '' && (
            <View style={styles.header}>
              <StopReasonBanner mode={mode} />
              <SessionSummary phrases={phrases} />
              <TranslationAttribution />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState icon={Search} message={t('review.noMatch')} />
        }
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matchingPhrases.length - 1}
          >
            <ReviewRow phrase={item} />
          </CardSegment>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  search: {
    marginHorizontal: spacing.lg,
    marginTop: spacing.md,
    marginBottom: spacing.xs,
  },
  header: { gap: spacing.md, marginBottom: spacing.md },
});
