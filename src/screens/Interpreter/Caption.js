import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { useAppStore } from '../../context/AppContext';
import { getTextStyle } from '../../theme/getTextStyle';
import { PINNED_MAX_FONT_SCALE } from '../../theme/typography';

const LINE_COUNT = 2;

/** The last two lines of the words being spoken, at a fixed height so that the list holds still. */
export function Caption() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const caption = useAppStore('session', state => state.caption);
  const language = useAppStore('session', state => state.sourceLang);
  const isPaused = useAppStore(
    'session',
    session => session.state === 'paused',
  );
  const hasPhrases = useAppStore('session', state => state.phrases.length > 0);
  // Between the phrases of a talk the caption is empty only for a moment.
  const idleText = hasPhrases ? '…' : t('interpreter.emptyCaption');
  // Scaled here, because Android scales text non-linearly and the window must match its lines.
  const scale = Math.min(fontScale, PINNED_MAX_FONT_SCALE);
  const baseStyle = getTextStyle('caption', language);
  const fontSize = baseStyle.fontSize * scale;
  const lineHeight = baseStyle.lineHeight * scale;

  return (
    <View style={[styles.window, { height: LINE_COUNT * lineHeight }]}>
      <View style={styles.lines}>
        <Text
          variant="caption"
          color={caption ? 'text' : 'textSecondary'}
          language={caption ? language : undefined}
          allowFontScaling={false}
          style={{ fontSize, lineHeight }}
        >
          {caption || (isPaused ? t('interpreter.pausedCaption') : idleText)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  lines: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    minHeight: '100%',
  },
});
