import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { LOW_BALANCE_SECONDS } from '../../constants/minutes';
import { useAppStore } from '../../context/AppContext';
import { formatDuration } from '../../utils/formatDuration';
import { Chip } from '../common/Chip';

function getBalanceTone(balanceSeconds) {
  if (balanceSeconds === 0) {
    return 'danger';
  }
  return balanceSeconds < LOW_BALANCE_SECONDS ? 'warning' : 'primary';
}

export function MinutesChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const balanceSeconds = useAppStore('minutes', state => state.balanceSeconds);
  const isLoaded = useAppStore(
    'minutes',
    state => state.loadStatus === 'ready',
  );
  const balance = isLoaded ? formatDuration(balanceSeconds) : '––:––';

  return (
    <Chip
      icon={Timer}
      label={balance}
      aria-label={t('header.minutesLeft', { balance })}
      tone={isLoaded ? getBalanceTone(balanceSeconds) : 'muted'}
      hasTabularDigits
      onPress={() => navigation.navigate('Minutes')}
    />
  );
}
