import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { spacing } from '../../theme/metrics';
import { IconTile } from './IconTile';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

/**
 * A row of a `ListGroup`. `value` moves below `title` when both do not fit on a
 * line. A pressable row ends in a chevron unless `trailing` is given (null for none).
 */
export function ListRow({
  icon,
  iconTone,
  title,
  titleColor,
  description,
  value,
  trailing,
  onPress,
  ...props
}) {
  const palette = usePalette();
  const hasChevron = Boolean(onPress) && trailing === undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" color={titleColor} style={styles.shrinkable}>
            {title}
          </Text>
          {value && (
            <Text color="textSecondary" style={styles.shrinkable}>
              {value}
            </Text>
          )}
        </View>
        {description && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {hasChevron && <ChevronRight size={18} color={palette.textSecondary} />}
      {trailing}
    </>
  );

  if (!onPress) {
    return (
      <View style={styles.row} {...props}>
        {content}
      </View>
    );
  }
  return (
    <PressableArea
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...props}
    >
      {content}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
});
