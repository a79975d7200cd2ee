import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useCurrentToast, useShowToast } from '../../context/ToastContext';
import { useStyles } from '../../hooks/useStyles';
import { MOTION_DURATION_MS, radius, spacing } from '../../theme/metrics';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

const ENTERING = FadeInDown.duration(MOTION_DURATION_MS);

/** Shows the current toast at the bottom of its parent, on the focused screen only. */
export function Toast({ bottomInset }) {
  const styles = useStyles(createStyles);
  const toast = useCurrentToast();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) {
    return null;
  }

  function handleAction() {
    showToast(null);
    toast.action.onPress();
  }

  return (
    <Animated.View
      entering={ENTERING}
      style={[styles.toast, { marginBottom: bottomInset }]}
    >
      <Text variant="label" color="background" style={styles.message}>
        {toast.message}
      </Text>
      {toast.action && (
        <PressableArea onPress={handleAction}>
          <Text variant="button" color="primaryBorder">
            {toast.action.label}
          </Text>
        </PressableArea>
      )}
    </Animated.View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      bottom: spacing.md,
      left: spacing.lg,
      right: spacing.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      borderRadius: radius.field,
      backgroundColor: palette.text,
    },
    message: { flex: 1, paddingVertical: 14 },
  });
