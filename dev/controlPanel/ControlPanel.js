import { useReducer } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { getPanelSections } from './getPanelSections';
import { PANEL_COLORS } from './panelColors';

export function ControlPanel({ controls, onReset }) {
  // The fakes are plain mutable objects, so each press reads them again.
  const [, forceRender] = useReducer(count => count + 1, 0);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {getPanelSections(controls, onReset).map(({ title, buttons }) => (
        <View key={title} role="group" aria-label={title}>
          <Text style={styles.title}>{title}</Text>
          <View style={styles.row}>
            {buttons.map(({ label, isSelected, onPress }) => (
              <Pressable
                key={label}
                role="button"
                aria-pressed={isSelected}
                onPress={() => {
                  onPress();
                  forceRender();
                }}
                style={({ pressed }) => [
                  styles.button,
                  isSelected && styles.selectedButton,
                  pressed && styles.pressedButton,
                ]}
              >
                <Text
                  style={[styles.label, isSelected && styles.selectedLabel]}
                >
                  {label}
                </Text>
              </Pressable>
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: 12 },
  title: {
    marginBottom: 6,
    color: PANEL_COLORS.secondaryText,
    fontSize: 12,
    fontWeight: '600',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 8,
    backgroundColor: PANEL_COLORS.button,
  },
  selectedButton: { backgroundColor: PANEL_COLORS.selectedButton },
  pressedButton: { backgroundColor: PANEL_COLORS.pressedButton },
  label: { color: PANEL_COLORS.text, fontSize: 13 },
  selectedLabel: { color: PANEL_COLORS.selectedText },
});
