const lightColors = {
  background: '#F3F3F3',
  surface: '#FFFFFF',
  inset: '#EEEEEE',
  border: '#E7E7E7',
  track: '#C9C9CE',
  backdrop: '#00000073',
  text: '#000000E6',
  textSecondary: '#00000099',
  textPlaceholder: '#0000008B',
  // `accent` reaches a contrast of 4.5 only under `onAccent`; violet text uses `accentText`.
  accent: '#7C57FF',
  accentGradientEnd: '#5D3FD3',
  onAccent: '#FFFFFF',
  accentText: '#6A3FFF',
  accentTint: '#E5E5FF',
  error: '#CC2121',
  errorTint: '#FDE9E9',
  warning: '#A35A05',
  warningTint: '#FEF3DC',
  success: '#047B56',
  successTint: '#DDF7EB',
  info: '#1D5BD6',
  infoTint: '#E1EDFE',
  toast: '#242424',
  toastAction: '#BBA8FF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: '#181818',
  surface: '#242424',
  inset: '#2C2C2C',
  border: '#383838',
  track: '#55555A',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  textSecondary: '#FFFFFF8C',
  textPlaceholder: '#FFFFFF7C',
  accent: '#7C57FF',
  accentGradientEnd: '#6A4DFF',
  onAccent: '#FFFFFF',
  accentText: '#9A7EFF',
  accentTint: '#2A2440',
  error: '#E76D6D',
  errorTint: '#3A2222',
  warning: '#DC7906',
  warningTint: '#332615',
  success: '#06A775',
  successTint: '#142D25',
  info: '#6AA5FA',
  infoTint: '#1D2B40',
  toast: '#383838',
  toastAction: '#BBA8FF',
};

export const colorsByScheme = { light: lightColors, dark: darkColors };

/** Fills that keep a contrast of 4.5 under `onAccent` in both schemes. */
export const tileColors = [
  '#7C57FF',
  '#2563EB',
  '#0E7490',
  '#047857',
  '#B45309',
  '#DC2626',
  '#DB2777',
  '#A21CAF',
] as const;
