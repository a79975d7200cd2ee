import { useRoute } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppStore } from '../../context/AppContext';
import { spacing } from '../../theme/metrics';
import { Banner } from '../common/Banner';

export function StorageErrorBanner() {
  const { t } = useTranslation();
  const retryStorage = useAppStore('data', state => state.retryStorage);
  const hasWriteError = useAppStore('data', state => state.hasWriteError);
  const isSavedScreen = useRoute().name === 'Saved';
  // A single unreadable favorite or setup concerns only the screen that lists them.
  const selectLoadErrorCode = state =>
    (state.loadStatus === 'failed' || isSavedScreen) && state.loadErrorCode;
  const errorCode = [
    useAppStore('minutes', selectLoadErrorCode),
    useAppStore('favorites', selectLoadErrorCode),
    useAppStore('setups', selectLoadErrorCode),
    useAppStore('preferences', selectLoadErrorCode),
    hasWriteError && 'writeFailed',
  ].find(Boolean);
  if (!errorCode) {
    return null;
  }

  return (
    <Banner
      icon={TriangleAlert}
      tone="danger"
      message={t(`storage.${errorCode}`)}
      action={{ label: t('common.retry'), onPress: () => retryStorage() }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
