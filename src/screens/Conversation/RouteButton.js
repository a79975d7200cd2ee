import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../../components/common/IconLabel';
import { PressableArea } from '../../components/common/PressableArea';
import { RecognitionLabel } from '../../components/session/RecognitionLabel';
import { usePalette } from '../../context/PaletteContext';
import { useModeRoute } from '../../hooks/useModeRoute';
import { isEarphoneOutput } from '../../services/audio/routes';
import { spacing } from '../../theme/metrics';
import { AudioSheet } from './AudioSheet';

/** Shows the actual output and where speech is recognized, and opens the audio sheet. */
export function RouteButton({ isRunning }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { output, outputName } = useModeRoute('conversation');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.row}>
      <PressableArea
        aria-label={`${t('conversation.audio')}, ${outputName}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <IconLabel
          icon={isEarphoneOutput(output) ? Headphones : Volume2}
          label={outputName}
          variant="secondaryStrong"
          numberOfLines={1}
        />
        <ChevronRight size={14} color={palette.textSecondary} />
      </PressableArea>
      {isRunning && <RecognitionLabel />}
      {isSheetOpen && <AudioSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  button: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 2 },
});
