import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../../constants/audio';
import { usePalette } from '../../context/PaletteContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

const SPEED_CHANGE_BY_ACTION = { increment: 0.25, decrement: -0.25 };

// The native slider reports single-precision values, such as 1.2000000477.
function normalizeSpeed(speed) {
  const roundedSpeed = Math.round(speed * 100) / 100;
  return Math.min(Math.max(roundedSpeed, MIN_SPEED), MAX_SPEED);
}

/**
 * A `ListGroup` row. `onChange` is called when a drag ends. A screen reader adjusts
 * the row, because the native slider has no name and reports a percentage.
 */
export function SpeedSlider({ speed, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draggedSpeed, setDraggedSpeed] = useState(null);
  const speedLabel = t('voice.speedValue', { speed: draggedSpeed ?? speed });

  function commitSpeed(value) {
    setDraggedSpeed(null);
    onChange(normalizeSpeed(value));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('voice.speed')}
      aria-valuetext={speedLabel}
      accessibilityActions={Object.keys(SPEED_CHANGE_BY_ACTION).map(name => ({
        name,
        label: t(`voice.${name}`),
      }))}
      onAccessibilityAction={({ nativeEvent }) =>
        commitSpeed(speed + SPEED_CHANGE_BY_ACTION[nativeEvent.actionName])
      }
      style={styles.row}
    >
      <View style={styles.heading}>
        <Text variant="label">{t('voice.speed')}</Text>
        <Badge tone="primary" label={speedLabel} />
      </View>
      <View aria-hidden>
        <Slider
          value={speed}
          minimumValue={MIN_SPEED}
          maximumValue={MAX_SPEED}
          step={SPEED_STEP}
          tapToSeek
          onSlidingStart={setDraggedSpeed}
          // An arrow key changes the value without a drag, so no completion follows.
          onValueChange={draggedSpeed === null ? commitSpeed : setDraggedSpeed}
          onSlidingComplete={commitSpeed}
          minimumTrackTintColor={palette.primary}
          maximumTrackTintColor={palette.controlTrack}
          thumbTintColor={palette.primary}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  slider: { height: MIN_TOUCH_SIZE },
});
