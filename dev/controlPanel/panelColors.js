/** The panel is the same gray in both themes, so that it never reads as the app. */
export const PANEL_COLORS = {
  background: '#27272A',
  button: '#3F3F46',
  pressedButton: '#71717A',
  selectedButton: '#FAFAFA',
  selectedText: '#18181B',
  text: '#FAFAFA',
  secondaryText: '#B4B4BC',
};
