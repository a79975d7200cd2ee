import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../context/AppContext';
import { Banner } from '../common/Banner';

/** Explains a `pairStatus` from `usePairStatus` that prevents translation, with its fix. */
export function PairStatusBanner({ pairStatus, onChangeLanguage }) {
  const { t } = useTranslation();
  const refreshLanguages = useAppStore(
    'languages',
    state => state.refreshLanguages,
  );
  const { status, downloadErrorCode, downloadPair } = pairStatus;

  switch (status) {
    case 'unsupported':
      return (
        <Banner
          message={t('pair.unsupported')}
          action={{ label: t('common.change'), onPress: onChangeLanguage }}
        />
      );
    case 'checkFailed':
      return (
        <Banner
          message={t('pair.checkFailed')}
          action={{ label: t('common.retry'), onPress: refreshLanguages }}
        />
      );
    case 'downloading':
      return <Banner tone="primary" isBusy message={t('pair.downloading')} />;
    case 'download':
      return (
        <Banner
          icon={Download}
          message={
            downloadErrorCode
              ? t('pair.downloadError', { context: downloadErrorCode })
              : t('pair.downloadNeeded')
          }
          action={{ label: t('pair.download'), onPress: downloadPair }}
        />
      );
    default:
      return null;
  }
}
