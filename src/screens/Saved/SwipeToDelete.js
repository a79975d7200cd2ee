import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { useTone } from '../../hooks/useTone';
import { radius, spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

function DeleteAction({ progress, isOpen, onPress }) {
  const { t } = useTranslation();
  const { color, colorName, backgroundColor } = useTone('dangerSolid');
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: Math.min(progress.value, 1) }),
    [progress],
  );

  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.action, fadeStyle]}>
      <PressableArea
        focusable={isOpen}
        onPress={onPress}
        style={[styles.button, { backgroundColor }]}
      >
        <Trash2 size={20} color={color} />
        <Text
          variant="chip"
          color={colorName}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {t('common.delete')}
        </Text>
      </PressableArea>
    </Animated.View>
  );
}

/** Reveals Delete on a left swipe. The rows of a list share `openRowRef`, so that one is open at most. */
export function SwipeToDelete({
  openRowRef,
  onSwipeStart,
  onDelete,
  children,
}) {
  const rowRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  function handleOpen() {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
    }
    openRowRef.current = rowRef.current;
    setIsOpen(true);
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      renderRightActions={progress => (
        <DeleteAction progress={progress} isOpen={isOpen} onPress={onDelete} />
      )}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={handleOpen}
      onSwipeableWillClose={() => setIsOpen(false)}
      childrenContainerStyle={styles.content}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  action: { paddingRight: spacing.lg, paddingBottom: spacing.md },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: 80,
    // Narrows the gap that the content's padding leaves beside the button.
    marginLeft: -spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
});
