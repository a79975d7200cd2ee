import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/AppContext';
import { Text } from '../common/Text';

/** The credit that ML Kit's terms require beside its translations. Apple requires none. */
export function TranslationAttribution() {
  const { t } = useTranslation();
  const { device } = usePlatform();
  if (device.vendor !== 'google') {
    return null;
  }
  return (
    <Text variant="footnote" color="textSecondary" isCentered>
      {t('common.googleAttribution')}
    </Text>
  );
}
