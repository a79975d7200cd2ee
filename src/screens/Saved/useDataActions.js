import { useTranslation } from 'react-i18next';
import { usePlatform, useStores } from '../../context/AppContext';
import { useShowToast } from '../../context/ToastContext';
import { resolveUiLanguage } from '../../i18n/createI18n';

const MESSAGE_KEY_BY_ERROR_CODE = {
  exportFailed: 'saved.errors.exportFailed',
  nothingToExport: 'saved.errors.nothingToExport',
  writeFailed: 'saved.errors.deleteFailed',
  unreadable: 'storage.unreadable',
  newerFormat: 'storage.newerFormat',
};

/** Returns Saved's export and delete actions. Each shows its failure with Retry. */
export function useDataActions() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const { app, data, preferences, setups } = useStores();
  const showToast = useShowToast();

  async function runWithRetryToast(operation) {
    try {
      await operation();
    } catch (error) {
      showToast({
        message: t(MESSAGE_KEY_BY_ERROR_CODE[error.code]),
        action: {
          label: t('common.retry'),
          onPress: () => runWithRetryToast(operation),
        },
      });
    }
  }

  function getExportLabels() {
    return {
      ...t('saved.segments', { returnObjects: true }),
      modes: t('modes', { returnObjects: true }),
      languages: t('languages', { returnObjects: true }),
    };
  }

  return {
    exportData: format =>
      runWithRetryToast(() =>
        data.getState().exportData(format, getExportLabels()),
      ),

    deleteSetup: id =>
      runWithRetryToast(() => setups.getState().deleteSetup(id)),

    deleteAllData: () =>
      runWithRetryToast(async () => {
        await app.getState().deleteAllData();
        // `t` is bound to the interface language from before the reset.
        const lng = resolveUiLanguage(
          preferences.getState().uiLanguage,
          device.getPreferredLanguages(),
        );
        showToast({ message: t('saved.deleteAll.done', { lng }) });
      }),
  };
}
