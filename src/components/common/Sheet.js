import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { MOTION_DURATION_MS, radius, spacing } from '../../theme/metrics';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { OverlayTitle } from './OverlayTitle';

const ENTERING = FadeInDown.duration(MOTION_DURATION_MS);

/** A bottom sheet that is open while it is rendered. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Overlay
      onClose={onClose}
      style={[styles.overlay, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={ENTERING}
        style={styles.sheet}
      >
        <View style={styles.header}>
          <OverlayTitle style={styles.title}>{title}</OverlayTitle>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: palette.border,
      backgroundColor: palette.background,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 20,
      paddingRight: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
    },
    title: { flex: 1 },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  });
