import { useState } from 'react';
import {
  Pressable,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { PANEL_COLORS } from './panelColors';

const WIDE_WINDOW_MIN_WIDTH = 820;
const PHONE_WIDTH = 390;
const PHONE_MAX_HEIGHT = 844;
const PHONE_RADIUS = 32;
const PANEL_WIDTH = 360;
const GAP = 24;

/** Puts `panel` beside `app` on a wide window, and below it on a narrow one. */
export function DevLayout({ app, panel }) {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW_MIN_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={[styles.root, isWide && styles.wideRoot]}>
      <View style={isWide ? styles.phone : styles.narrowApp}>{app}</View>
      {!isWide && (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text style={styles.toggleText}>
            {isExpanded ? 'Hide dev controls' : 'Show dev controls'}
          </Text>
        </Pressable>
      )}
      {(isWide || isExpanded) && (
        <View style={isWide ? styles.widePanel : styles.narrowPanel}>
          {panel}
        </View>
      )}
      {!isWide && <View style={styles.homeBarSpacer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PANEL_COLORS.background },
  wideRoot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingVertical: GAP,
  },
  phone: {
    width: PHONE_WIDTH,
    height: '100%',
    maxHeight: PHONE_MAX_HEIGHT,
    borderRadius: PHONE_RADIUS,
    overflow: 'hidden',
  },
  widePanel: {
    width: PANEL_WIDTH,
    height: '100%',
    maxHeight: PHONE_MAX_HEIGHT,
  },
  narrowApp: { flex: 1, overflow: 'hidden' },
  narrowPanel: { height: '30%' },
  toggle: { height: 28, alignItems: 'center', justifyContent: 'center' },
  toggleText: { color: PANEL_COLORS.secondaryText, fontSize: 12 },
  homeBarSpacer: { height: initialWindowMetrics?.insets.bottom },
});
