import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/common/Banner';
import { PairStatusBanner } from '../../components/language/PairStatusBanner';

/** Explains why `translation` has no result, with the fix. `onChangeLanguage` receives the side. */
export function TranslationBanner({ translation, onChangeLanguage }) {
  const { t } = useTranslation();
  const { status, sourceLang, pairStatus, retryTranslation } = translation;
  const changeSource = () => onChangeLanguage('sourceLang');

  switch (status) {
    case 'undetected':
      return (
        <Banner
          icon={ScanSearch}
          message={t('translate.undetected')}
          action={{
            label: t('translate.chooseLanguage'),
            onPress: changeSource,
          }}
        />
      );
    case 'sameLanguage':
      return (
        <Banner
          tone="primary"
          message={t('translate.sameLanguage', {
            language: t(`languages.${sourceLang}`),
          })}
          action={{
            label: t('translate.changeTarget'),
            onPress: () => onChangeLanguage('targetLang'),
          }}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          message={t('translate.failed')}
          action={{ label: t('common.retry'), onPress: retryTranslation }}
        />
      );
    default:
      return (
        <PairStatusBanner
          pairStatus={pairStatus}
          onChangeLanguage={changeSource}
        />
      );
  }
}
