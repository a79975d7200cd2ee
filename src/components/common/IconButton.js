import { StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTone } from '../../hooks/useTone';
import { radius } from '../../theme/metrics';
import { PressableArea } from './PressableArea';

/** A round 44 pt button. `label` is its only accessible name, so it is required. */
export function IconButton({
  icon: Icon,
  label,
  tone = 'plain',
  iconSize = 20,
  isIconFilled,
  isDisabled = false,
  style,
  ...props
}) {
  if (!label) {
    throw new Error('IconButton requires a non-empty label');
  }
  const styles = useStyles(createStyles);
  const { color, backgroundColor } = useTone(tone);

  return (
    <PressableArea
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        { backgroundColor },
        tone === 'surface' && styles.outlined,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon
        size={iconSize}
        color={color}
        fill={isIconFilled ? color : 'none'}
      />
    </PressableArea>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radius.pill },
    outlined: { borderWidth: 1, borderColor: palette.border },
    disabled: { opacity: 0.4 },
  });
