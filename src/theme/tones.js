/** The palette keys of each tone's foreground and background. */
export const TONES = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  primarySolid: { foreground: 'onPrimary', background: 'primary' },
  accent: { foreground: 'accent', background: 'accentTint' },
  accentSolid: { foreground: 'onAccent', background: 'accent' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  dangerSolid: { foreground: 'onDanger', background: 'danger' },
  neutral: { foreground: 'text', background: 'background' },
  muted: { foreground: 'textSecondary', background: 'background' },
  surface: { foreground: 'text', background: 'surface' },
  primaryOnSurface: { foreground: 'primary', background: 'surface' },
  disabled: { foreground: 'textSecondary', background: 'border' },
  // A tone without a background is transparent.
  plain: { foreground: 'textSecondary' },
  plainStrong: { foreground: 'text' },
  plainPrimary: { foreground: 'primary' },
};
