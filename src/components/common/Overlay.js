import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { OverlayPortal } from '../../context/OverlayContext';
import { useStyles } from '../../hooks/useStyles';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { PressableArea } from './PressableArea';

const ENTERING = FadeIn.duration(MOTION_DURATION_MS);

/** The scrim and the ways to dismiss that `Dialog` and `Sheet` share. */
export function Overlay({ onClose, style, children }) {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // An overlay must not reappear after Review or another screen has covered it.
  useEffect(() => {
    if (!isFocused) {
      onClose();
    }
  }, [isFocused, onClose]);

  useEffect(() => {
    if (Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onClose();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [onClose]);

  return (
    <OverlayPortal>
      <Animated.View
        entering={ENTERING}
        onAccessibilityEscape={onClose}
        style={[styles.scrim, style]}
      >
        <PressableArea
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </Animated.View>
    </OverlayPortal>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: palette.scrim },
  });
