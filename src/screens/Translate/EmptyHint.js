import Languages from 'lucide-react-native/icons/languages';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { Text } from '../../components/common/Text';
import { useCompactLayout } from '../../hooks/useCompactLayout';

/** Stands in for the result while the input is blank. The illustration shows only where it fits. */
export function EmptyHint({ isInputFocused }) {
  const { t } = useTranslation();
  const { isShort } = useCompactLayout();
  const message = t('translate.emptyMessage');

  return isShort || isInputFocused ? (
    <Text color="textSecondary" isCentered>
      {message}
    </Text>
  ) : (
    <EmptyState icon={Languages} message={message} />
  );
}
