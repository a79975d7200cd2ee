import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_SPEED, MIN_SPEED, SPEED_STEP } from '../../constants/audio';
import { usePalette } from '../../context/PaletteContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { Badge } from '../common/Badge';
import { Text } from '../common/Text';

// The native slider reports single-precision values, such as 1.2000000477.
const roundSpeed = speed => Math.round(speed * 100) / 100;

/** A `ListGroup` row. `onChange` is called when a drag ends. */
export function SpeedSlider({ speed, onChange }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [draggedSpeed, setDraggedSpeed] = useState(null);

  function commitSpeed(value) {
    setDraggedSpeed(null);
    onChange(roundSpeed(value));
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="label">{t('voice.speed')}</Text>
        <Badge
          tone="primary"
          label={t('voice.speedValue', { speed: draggedSpeed ?? speed })}
        />
      </View>
      <Slider
        aria-label={t('voice.speed')}
        value={speed}
        minimumValue={MIN_SPEED}
        maximumValue={MAX_SPEED}
        step={SPEED_STEP}
        tapToSeek
        onSlidingStart={setDraggedSpeed}
        // A screen reader changes the value without a drag, so no completion follows.
        onValueChange={draggedSpeed === null ? commitSpeed : setDraggedSpeed}
        onSlidingComplete={commitSpeed}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.controlTrack}
        thumbTintColor={palette.primary}
        style={styles.slider}
      />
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
