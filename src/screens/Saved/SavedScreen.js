import FolderLock from 'lucide-react-native/icons/folder-lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabScreen } from '../../components/layout/TabScreen';
import { useAppStore } from '../../context/AppContext';
import { Spinner } from '../../components/common/Spinner';
import { spacing } from '../../theme/metrics';
import { FavoritesSegment } from './FavoritesSegment';
import { SavedMenu } from './SavedMenu';
import { SegmentTabs } from './SegmentTabs';
import { SetupsSegment } from './SetupsSegment';

const COMPONENT_BY_SEGMENT = {
  favorites: FavoritesSegment,
  setups: SetupsSegment,
};

export function SavedScreen() {
  const { t } = useTranslation();
  // A segment has the name of the store that it lists.
  const [segment, setSegment] = useState('favorites');
  const loadStatus = useAppStore(segment, state => state.loadStatus);
  const Segment = COMPONENT_BY_SEGMENT[segment];

  return (
    <TabScreen title={t('tabs.saved')}>
      <View style={styles.toolbar}>
        <SegmentTabs selectedSegment={segment} onSelect={setSegment} />
        <SavedMenu />
      </View>
      {loadStatus === 'loading' && (
        <Spinner label={t('saved.loading')} style={styles.indicator} />
      )}
      {/* TabScreen shows the cause, with Retry. */}
      {loadStatus === 'failed' && (
        <ScrollContent>
          <EmptyState icon={FolderLock} message={t('saved.unavailable')} />
        </ScrollContent>
      )}
      {loadStatus === 'ready' && <Segment />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  indicator: { flex: 1 },
});
