import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTone } from '../../hooks/useTone';
import { MAIN_BUTTON_HEIGHT, radius, spacing } from '../../theme/metrics';
import {
  COMPACT_MAX_FONT_SCALE,
  PINNED_MAX_FONT_SCALE,
} from '../../theme/typography';
import { PressableArea } from './PressableArea';
import { Spinner } from './Spinner';
import { Text } from './Text';

/** `size` is `large` for a screen's main actions, or `small` for a pill. */
export function Button({
  label,
  icon: Icon,
  isIconFilled,
  tone = 'primarySolid',
  size = 'large',
  language,
  isDisabled = false,
  isBusy = false,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const { color, colorName, backgroundColor } = useTone(
    isDisabled ? 'disabled' : tone,
  );
  const isLarge = size === 'large';

  return (
    <PressableArea
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        tone === 'primary' && !isDisabled && styles.outlined,
        style,
      ]}
      {...props}
    >
      {isBusy && <Spinner color={colorName} />}
      {Icon && !isBusy && (
        <Icon
          size={isLarge ? 20 : 17}
          color={color}
          fill={isIconFilled ? color : 'none'}
        />
      )}
      <Text
        variant={isLarge ? 'button' : 'label'}
        color={colorName}
        language={language}
        isCentered
        maxFontSizeMultiplier={
          isLarge ? COMPACT_MAX_FONT_SCALE : PINNED_MAX_FONT_SCALE
        }
        style={styles.label}
      >
        {label}
      </Text>
    </PressableArea>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingVertical: spacing.xs,
    },
    large: {
      minHeight: MAIN_BUTTON_HEIGHT,
      paddingHorizontal: spacing.md,
      borderRadius: radius.card,
    },
    small: { paddingHorizontal: spacing.lg, borderRadius: radius.pill },
    outlined: { borderWidth: 1, borderColor: palette.primaryBorder },
    label: { flexShrink: 1 },
  });
