import { useEffect, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../components/common/Text';
import { useCompactLayout } from '../../hooks/useCompactLayout';
import { spacing } from '../../theme/metrics';

// The longest text that fits a panel at each size, on a regular and on a short screen.
const TEXT_SIZES = [
  { variant: 'turn', maxLength: 64, shortMaxLength: 14 },
  { variant: 'headline', maxLength: 150, shortMaxLength: 24 },
  { variant: 'phrase', maxLength: Infinity, shortMaxLength: Infinity },
];

function getVariant(text, textType, isShort) {
  // A person's own words are only a check, so they never take the largest size.
  const isOwnText = textType === 'caption' || textType === 'source';
  return TEXT_SIZES.slice(isOwnText ? 1 : 0).find(
    size => text.length <= (isShort ? size.shortMaxLength : size.maxLength),
  ).variant;
}

/** The body of a panel: `text` shrinks with its length, then scrolls. A press takes the turn. */
export function PanelText({
  text,
  textType,
  promptColor,
  language,
  onPress,
  children,
}) {
  const scrollRef = useRef(null);
  const { isShort } = useCompactLayout();
  const colorByTextType = {
    caption: 'text',
    translation: 'text',
    source: 'textSecondary',
  };

  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [textType]);

  function scrollToCaptionEnd() {
    if (textType === 'caption') {
      scrollRef.current.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      onContentSizeChange={scrollToCaptionEnd}
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      {/* A screen reader takes the turn on the header, whose label stays the same while it listens. */}
      <Pressable
        role="none"
        accessible={false}
        onPress={onPress}
        style={styles.pressable}
      >
        {children}
        <Text
          variant={getVariant(text, textType, isShort)}
          color={colorByTextType[textType] ?? promptColor}
          language={language}
        >
          {text}
        </Text>
      </Pressable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  pressable: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
});
