import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Languages from 'lucide-react-native/icons/languages';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { SearchField } from '../../components/common/SearchField';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useAppStore } from '../../context/AppContext';
import { TAB_NAME_BY_MODE } from '../../navigation/tabs';
import { spacing } from '../../theme/metrics';
import { FavoriteList } from './FavoriteList';
import { SortButton } from './SortButton';

function SearchableFavorites() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [sortOrder, setSortOrder] = useState('newest');
  // The field shows a keystroke before the list renders its matches.
  const deferredQuery = useDeferredValue(query);

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label={t('favorites.search')}
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
        <SortButton sortOrder={sortOrder} onChange={setSortOrder} />
      </View>
      <FavoriteList query={deferredQuery} sortOrder={sortOrder} />
    </>
  );
}

export function FavoritesSegment() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFavorites = useAppStore(
    'favorites',
    state => state.favorites.length > 0,
  );
  if (hasFavorites) {
    return <SearchableFavorites />;
  }

  return (
    <ScrollContent>
      <EmptyState
        icon={Bookmark}
        message={t('favorites.empty')}
        action={{
          icon: Languages,
          label: t('favorites.openTranslate'),
          onPress: () => navigation.navigate(TAB_NAME_BY_MODE.translate),
        }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  search: { flex: 1 },
});
