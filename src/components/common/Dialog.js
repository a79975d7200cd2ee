import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { radius, spacing } from '../../theme/metrics';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';
import { Text } from './Text';

/** Open while it is rendered. `actions` are `Button` props, the main action first. */
export function Dialog({ icon, iconTone, title, message, actions, onClose }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.lg;

  return (
    <Overlay onClose={onClose} style={[styles.overlay, { paddingVertical }]}>
      <View
        collapsable={false}
        role="dialog"
        aria-label={title}
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.texts}>
            <IconTile icon={icon} tone={iconTone} />
            <OverlayTitle isCentered>{title}</OverlayTitle>
            <Text color="textSecondary" isCentered>
              {message}
            </Text>
          </View>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              tone={index === 0 ? 'primarySolid' : 'neutral'}
              {...action}
            />
          ))}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    overlay: {
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xl,
    },
    dialog: {
      width: '100%',
      maxWidth: 360,
      flexShrink: 1,
      borderRadius: radius.sheet,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    content: { gap: spacing.sm, padding: 20 },
    texts: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  });
