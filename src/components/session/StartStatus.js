import Cloud from 'lucide-react-native/icons/cloud';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '../../context/AppContext';
import { useModeSettings } from '../../hooks/useModeSettings';
import { usePairStatus } from '../../hooks/usePairStatus';
import { spacing } from '../../theme/metrics';
import { IconLabel } from '../common/IconLabel';

const SHOWN_BALANCE_SECONDS = 30 * 60;

/** Says before Start whether the pair works offline, and the minutes left when they are few. */
export function StartStatus({ mode }) {
  const { t } = useTranslation();
  const [settings] = useModeSettings(mode);
  const { status } = usePairStatus({ ...settings, mode });
  const balanceSeconds = useAppStore('minutes', state => state.balanceSeconds);
  const minuteCount = Math.floor(balanceSeconds / 60);

  return (
    <View style={styles.statusLabels}>
      {status === 'ready' && (
        <IconLabel
          icon={ShieldCheck}
          color="success"
          label={t('session.worksOffline')}
        />
      )}
      {status === 'onlineOnly' && (
        <IconLabel
          icon={Cloud}
          color="warning"
          label={t('session.needsInternet')}
        />
      )}
      {balanceSeconds > 0 && balanceSeconds < SHOWN_BALANCE_SECONDS && (
        <IconLabel
          icon={Timer}
          label={t('session.minutesLeft', { count: minuteCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statusLabels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
});
