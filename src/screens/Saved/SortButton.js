import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { OptionSheet } from '../../components/common/OptionSheet';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../theme/metrics';

const SORT_ORDERS = ['newest', 'oldest', 'alphabetical'];

export function SortButton({ sortOrder, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const orderName = t(`favorites.sortOrders.${sortOrder}`);
  const label = t('favorites.sortLabel', { order: orderName });
  const buttonProps = {
    icon: ArrowUpDown,
    tone: 'surface',
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <>
      {isNarrow ? (
        <IconButton {...buttonProps} label={label} style={styles.iconButton} />
      ) : (
        <Button
          {...buttonProps}
          size="small"
          label={orderName}
          aria-label={label}
          style={styles.button}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('favorites.sortTitle')}
          options={SORT_ORDERS.map(value => ({
            value,
            title: t(`favorites.sortOrders.${value}`),
            description:
              value === 'alphabetical' ? t('favorites.alphabeticalHint') : null,
          }))}
          selectedValue={sortOrder}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    button: {
      paddingHorizontal: spacing.md,
      borderRadius: radius.field,
      borderWidth: 1,
      borderColor: palette.border,
    },
    iconButton: { borderRadius: radius.field },
  });
