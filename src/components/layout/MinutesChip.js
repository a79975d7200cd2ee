import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { useBalance } from '../../hooks/useBalance';
import { Chip } from '../common/Chip';

export function MinutesChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { text, tone } = useBalance();

  return (
    <Chip
      icon={Timer}
      label={text}
      aria-label={t('header.minutesLeft', { balance: text })}
      tone={tone}
      hasTabularDigits
      onPress={() => navigation.navigate('Minutes')}
    />
  );
}
