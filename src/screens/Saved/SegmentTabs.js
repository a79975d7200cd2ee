import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../../components/common/PressableArea';
import { Text } from '../../components/common/Text';
import { useStyles } from '../../hooks/useStyles';
import { TAB_ROLE } from '../../navigation/tabs';
import { radius } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

const SEGMENTS = ['favorites', 'setups'];
const THUMB_INSET = 3;

export function SegmentTabs({ selectedSegment, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View collapsable={false} role="tablist" style={styles.track}>
      {SEGMENTS.map(segment => {
        const isSelected = segment === selectedSegment;
        return (
          <PressableArea
            key={segment}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onSelect(segment)}
            style={styles.tab}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                isCentered
              >
                {t(`saved.segments.${segment}`)}
              </Text>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    track: {
      flex: 1,
      flexDirection: 'row',
      borderRadius: radius.field,
      backgroundColor: palette.border,
    },
    tab: { flex: 1, padding: THUMB_INSET },
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      borderRadius: radius.field - THUMB_INSET,
    },
    selectedThumb: { backgroundColor: palette.surface },
  });
