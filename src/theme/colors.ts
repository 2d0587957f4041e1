export const LIGHT_COLORS = {
  background: '#F5F5F5',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEFF1',
  onSurface: '#333333',
  onSurfaceVariant: '#666666',
  outline: '#8A8A8A',
  outlineVariant: '#E0E0E0',
  divider: '#F0F0F0',
  muted: '#B0BEC5',
  primary: '#1565C0',
  /** Text on a primary, success, warning or error fill. */
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F2FD',
  success: '#2E7D32',
  successContainer: '#EDF7EE',
  warning: '#A85400',
  warningContainer: '#FFF3E0',
  error: '#C62828',
  errorContainer: '#FFEBEE',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorToken, string>;
/** A colour token that has a matching `${tone}Container` ground. */
export type Tone = 'primary' | 'success' | 'warning' | 'error';

export const DARK_COLORS: Palette = {
  background: '#121212',
  surface: '#1E1E1E',
  surfaceVariant: '#263238',
  onSurface: '#F5F5F5',
  onSurfaceVariant: '#BBBBBB',
  outline: '#888888',
  outlineVariant: '#333333',
  divider: '#2C2C2C',
  muted: '#455A64',
  primary: '#42A5F5',
  onPrimary: '#0D0D1A',
  primaryContainer: '#12293D',
  success: '#66BB6A',
  successContainer: '#1A2E1C',
  warning: '#FF9800',
  warningContainer: '#35260F',
  error: '#FF6F61',
  errorContainer: '#3A1C1A',
};

/** Colours of the surfaces that are dark in both themes: gradient headers, the camera and photos. */
export const FIXED_COLORS = {
  headerGradient: ['#0D0D1A', '#1A1A2E'],
  scanGradient: ['#6C63FF', '#3D35CC'],
  onDark: '#FFFFFF',
  onDarkSecondary: '#B9B9CC',
  controlOnDark: 'rgba(255, 255, 255, 0.1)',
  borderOnDark: 'rgba(255, 255, 255, 0.22)',
  mint: '#5EEAB5',
  photoBackground: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  cameraGuide: '#FFC107',
  outerLine: '#FF4FD8',
  innerLine: '#00E5FF',
  defectMarker: '#FFC107',
} as const;

/** Returns the tone of a grade or sub-score on the 1 to 10 scale. */
export function getGradeTone(grade: number): Tone {
  if (grade >= 9) {
    return 'success';
  }
  if (grade >= 7) {
    return 'primary';
  }
  return grade >= 4 ? 'warning' : 'error';
}
