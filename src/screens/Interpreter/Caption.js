import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { useAppStore } from '../../context/AppContext';
import { getTextStyle } from '../../theme/getTextStyle';

const LINE_COUNT = 2;
const MAX_FONT_SCALE = 1.5;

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
  const { lineHeight } = getTextStyle('caption', language);
  const height = LINE_COUNT * lineHeight * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={[styles.window, { height }]}>
      <View style={styles.lines}>
        <Text
          variant="caption"
          color={caption ? 'text' : 'textSecondary'}
          language={caption ? language : undefined}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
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
