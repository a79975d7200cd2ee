import Search from 'lucide-react-native/icons/search';
import { memo, useCallback, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { Text } from '../../components/common/Text';
import { TranslationAttribution } from '../../components/language/TranslationAttribution';
import { useAppStore } from '../../context/AppContext';
import { useToday } from '../../hooks/useToday';
import { searchFavorites } from '../../services/favorites/searchFavorites';
import { LIST_VIEWPORT_COUNT, spacing } from '../../theme/metrics';
import { FavoriteRow } from './FavoriteRow';

// Every row has gesture handlers, so fewer are mounted than FlatList's defaults of 10 and 21.
const INITIAL_ROW_COUNT = 7;

function FavoriteListContent({ query, sortOrder }) {
  const { t } = useTranslation();
  const today = useToday();
  const listRef = useRef(null);
  const openRowRef = useRef(null);
  const favorites = useAppStore('favorites', state => state.favorites);
  const matches = useMemo(
    () => searchFavorites(favorites, query, sortOrder),
    [favorites, query, sortOrder],
  );
  const renderRow = useCallback(
    ({ item }) => (
      <FavoriteRow favorite={item} today={today} openRowRef={openRowRef} />
    ),
    [today],
  );

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query, sortOrder]);

  return (
    <FlatList
      ref={listRef}
      data={matches}
      renderItem={renderRow}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={LIST_VIEWPORT_COUNT}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <View style={styles.empty}>
          <EmptyState icon={Search} message={t('favorites.noMatch')} />
        </View>
      }
      ListFooterComponent={
        matches.length > 0 ? (
          <View style={styles.footer}>
            <Text variant="secondary" color="textSecondary" isCentered>
              {t('favorites.hint')}
            </Text>
            <TranslationAttribution />
          </View>
        ) : null
      }
    />
  );
}

export const FavoriteList = memo(FavoriteListContent);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  empty: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
  },
});
