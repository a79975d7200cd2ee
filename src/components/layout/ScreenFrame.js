import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { Toast } from '../common/Toast';

/**
 * Keeps a screen's content, toast and `footer` between `header` and the keyboard.
 * Without a footer the content scrolls under the home bar, and pads its own end.
 */
export function ScreenFrame({ header, footer, bottomInset = 0, children }) {
  return (
    // Android is edge-to-edge and does not resize the window, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {header}
      <View style={styles.fill}>
        {children}
        <Toast bottomInset={footer ? 0 : bottomInset} />
      </View>
      {footer && (
        <View style={[styles.footer, { marginBottom: bottomInset }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
