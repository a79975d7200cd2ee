import CloudOff from 'lucide-react-native/icons/cloud-off';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { PACK_SECONDS_BY_PRODUCT_ID } from '../../constants/minutes';
import { useAppStore, useStores } from '../../context/AppContext';
import { Spinner } from '../../components/common/Spinner';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

// Until the store answers, the packs are listed without prices, so that nothing moves afterwards.
const UNPRICED_PACKS = Object.entries(PACK_SECONDS_BY_PRODUCT_ID).map(
  ([id, seconds]) => ({
    id,
    seconds,
  }),
);

function PackRow({ pack: { id, seconds, price } }) {
  const { t } = useTranslation();
  const { isNarrow } = useCompactLayout();
  const buyPack = useAppStore('minutes', state => state.buyPack);
  const purchase = useAppStore('minutes', state => state.purchase);
  const isLedgerReady = useAppStore(
    'minutes',
    state => state.loadStatus === 'ready',
  );
  const minutes = seconds / 60;
  const isBuying = purchase.status === 'buying';
  const isBuyingThisPack = isBuying && purchase.productId === id;

  return (
    <ListRow
      icon={isNarrow ? null : Timer}
      title={t('minutes.pack', { minutes })}
      trailing={
        price ? (
          <Button
            size="small"
            label={price}
            aria-label={t('minutes.buyLabel', { minutes, price })}
            isBusy={isBuyingThisPack}
            isDisabled={!isLedgerReady || (isBuying && !isBuyingThisPack)}
            onPress={() => buyPack(id)}
            style={styles.price}
          />
        ) : (
          <Spinner label={t('minutes.loadingPacks')} style={styles.price} />
        )
      }
    />
  );
}

export function PackList() {
  const { t } = useTranslation();
  const { loadPacks } = useStores().minutes.getState();
  const packs = useAppStore('minutes', state => state.packs);
  const packsStatus = useAppStore('minutes', state => state.packsStatus);

  useEffect(() => {
    loadPacks();
  }, [loadPacks]);

  if (packsStatus === 'failed') {
    return (
      <Banner
        icon={CloudOff}
        message={t('minutes.storeError')}
        action={{ label: t('common.retry'), onPress: loadPacks }}
      />
    );
  }
  return (
    <ListGroup>
      {(packsStatus === 'ready' ? packs : UNPRICED_PACKS).map(pack => (
        <PackRow key={pack.id} pack={pack} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  price: { minWidth: 84, maxWidth: '55%', minHeight: MIN_TOUCH_SIZE },
});
