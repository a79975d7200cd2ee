import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/common/Banner';
import { SectionTitle } from '../../components/common/SectionTitle';
import { useAppStore, useStores } from '../../context/AppContext';
import { Spinner } from '../../components/common/Spinner';
import { useToday } from '../../hooks/useToday';
import { spacing } from '../../theme/metrics';
import { LogRow } from './LogRow';

function LogStatus() {
  const { t } = useTranslation();
  const { loadLog, loadMoreLogRows } = useStores().minutes.getState();
  const logStatus = useAppStore('minutes', state => state.logStatus);
  const hasMoreRows = useAppStore('minutes', state => state.hasMoreLogRows);

  if (logStatus === 'failed') {
    return (
      <Banner
        icon={TriangleAlert}
        message={t('minutes.log.error')}
        action={{
          label: t('common.retry'),
          onPress: hasMoreRows ? loadMoreLogRows : loadLog,
        }}
        style={styles.status}
      />
    );
  }
  return (
    (logStatus === 'loading' || hasMoreRows) && (
      <Spinner label={t('minutes.log.loading')} style={styles.status} />
    )
  );
}

/** The paged usage log. `children` scroll with it, above its title. */
export function LogList({ children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const today = useToday();
  const { loadLog, loadMoreLogRows } = useStores().minutes.getState();
  const rows = useAppStore('minutes', state => state.logRows);
  const isLedgerReady = useAppStore(
    'minutes',
    state => state.loadStatus === 'ready',
  );

  useEffect(() => {
    if (isLedgerReady) {
      loadLog();
    }
  }, [isLedgerReady, loadLog]);

  return (
    <FlatList
      data={rows}
      onEndReached={loadMoreLogRows}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {isLedgerReady && (
            <SectionTitle>{t('minutes.log.title')}</SectionTitle>
          )}
        </View>
      }
      ListFooterComponent={isLedgerReady ? LogStatus : null}
      renderItem={({ item: { kind, mode, seconds, createdAt }, index }) => (
        <LogRow
          kind={kind}
          mode={mode}
          seconds={seconds}
          createdAt={createdAt}
          today={today}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  header: { gap: spacing.md, marginBottom: spacing.md },
  status: { marginTop: spacing.md },
});
