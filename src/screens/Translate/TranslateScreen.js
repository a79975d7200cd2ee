import { useTranslation } from 'react-i18next';
import { TabScreen } from '../../components/layout/TabScreen';
import { useAppStore } from '../../context/AppContext';
import { TranslateView } from './TranslateView';

export function TranslateScreen() {
  const { t } = useTranslation();
  const resetCount = useAppStore('app', state => state.resetCount);

  return (
    <TabScreen title={t('modes.translate')}>
      {/* Delete all changes the key, which discards the typed text and its translation. */}
      <TranslateView key={resetCount} />
    </TabScreen>
  );
}
