import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/common/Banner';
import { useAppStore } from '../../context/AppContext';
import { spacing } from '../../theme/metrics';

export function PurchaseBanner({ purchase: { status, productId, seconds } }) {
  const { t } = useTranslation();
  const buyPack = useAppStore('minutes', state => state.buyPack);
  const dismissPurchase = useAppStore(
    'minutes',
    state => state.dismissPurchase,
  );

  const bannerProps = {
    buying: { tone: 'primary', isBusy: true },
    pending: {
      tone: 'warning',
      icon: Clock,
      action: { label: t('common.dismiss'), onPress: dismissPurchase },
    },
    credited: { tone: 'success', icon: CircleCheck },
    failed: {
      tone: 'danger',
      icon: TriangleAlert,
      action: { label: t('common.retry'), onPress: () => buyPack(productId) },
    },
    // The credit is retried automatically.
    creditFailed: { tone: 'warning', icon: Clock },
  }[status];

  return (
    <Banner
      {...bannerProps}
      message={t(`minutes.purchase.${status}`, { minutes: seconds / 60 })}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.sm },
});
