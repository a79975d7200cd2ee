import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle } from '../../components/common/SectionTitle';
import { Text } from '../../components/common/Text';
import { ModalScreen } from '../../components/layout/ModalScreen';
import { StorageErrorBanner } from '../../components/layout/StorageErrorBanner';
import { useAppStore, useStores } from '../../context/AppContext';
import { BalanceCard } from './BalanceCard';
import { LogList } from './LogList';
import { PackList } from './PackList';
import { PurchaseBanner } from './PurchaseBanner';

const FINAL_PURCHASE_STATUSES = ['credited', 'failed'];

export function MinutesScreen() {
  const { t } = useTranslation();
  const { minutes } = useStores();
  const purchase = useAppStore('minutes', state => state.purchase);

  // A purchase that is still open keeps its message for the next visit.
  useEffect(
    () => () => {
      const state = minutes.getState();
      if (FINAL_PURCHASE_STATUSES.includes(state.purchase.status)) {
        state.dismissPurchase();
      }
    },
    [minutes],
  );

  return (
    <ModalScreen
      title={t('minutes.title')}
      footer={
        purchase.status !== 'idle' && <PurchaseBanner purchase={purchase} />
      }
    >
      <StorageErrorBanner />
      <LogList>
        <BalanceCard />
        <SectionTitle>{t('blockers.addMinutes')}</SectionTitle>
        <PackList />
        <Text variant="secondary" color="textSecondary">
          {t('minutes.storageNote')}
        </Text>
      </LogList>
    </ModalScreen>
  );
}
