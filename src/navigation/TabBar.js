import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PressableArea } from '../components/common/PressableArea';
import { Text } from '../components/common/Text';
import { useAppStore } from '../context/AppContext';
import { usePalette } from '../context/PaletteContext';
import { useCompactLayout } from '../hooks/useCompactLayout';
import { useStyles } from '../hooks/useStyles';
import { selectActiveMode } from '../stores/sessionSelectors';
import { radius, spacing } from '../theme/metrics';
import { TAB_BY_NAME, TAB_NAME_BY_MODE, TAB_ROLE } from './tabs';

function TabButton({ name, isSelected, isRunning, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles(createStyles);
  const { isNarrow } = useCompactLayout();
  const { icon: Icon, labelKey } = TAB_BY_NAME[name];
  const label = t(labelKey);
  const colorName = isSelected ? 'primary' : 'textSecondary';

  return (
    <PressableArea
      role={TAB_ROLE}
      aria-label={isRunning ? t('tabs.running', { tab: label }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, !isNarrow && styles.equalWidth]}
    >
      <View style={[styles.capsule, isSelected && styles.selectedCapsule]}>
        <Icon size={20} color={palette[colorName]} />
        {isRunning && <View style={styles.runningMark} />}
      </View>
      {/* Five labels fill the bar, so they keep their size, as in the systems' own tab bars. */}
      <Text variant="tab" color={colorName} allowFontScaling={false}>
        {label}
      </Text>
    </PressableArea>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const activeMode = useAppStore('session', selectActiveMode);

  return (
    <View
      collapsable={false}
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.xs) },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name}
          isSelected={index === state.index}
          isRunning={name === TAB_NAME_BY_MODE[activeMode]}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </View>
  );
}

const createStyles = palette =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.surface,
    },
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      gap: 3,
      paddingTop: 6,
      paddingBottom: 2,
    },
    equalWidth: { flexBasis: 0 },
    capsule: {
      width: 52,
      height: 30,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      // Android loses the radius when a view without a background gains one.
      backgroundColor: palette.surface,
    },
    selectedCapsule: { backgroundColor: palette.primaryTint },
    runningMark: {
      position: 'absolute',
      top: 1,
      right: 7,
      width: 8,
      height: 8,
      borderRadius: radius.pill,
      backgroundColor: palette.danger,
    },
  });
