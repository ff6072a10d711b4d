const NAVY = '#1C2A4E';
const SKY = '#4DABF7';

export const lightPalette = {
  primary: NAVY,
  onPrimary: '#FFFFFF',
  /** Behind icons and badges. */
  primaryTint: `${NAVY}15`,
  /** For bars and marks. It is too pale for text on light ground: use `link`. */
  accent: SKY,
  link: '#0F5CA3',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  input: '#F0F0F0',
  /** A selected segment, lifted off the input-coloured track. */
  raised: '#FFFFFF',
  border: '#E0E0E0',
  track: '#C4C8D0',
  text: '#333333',
  muted: '#5C5C5C',
  danger: '#B31D14',
  dangerTint: '#FF3B3015',
  success: '#166A2E',
  warning: '#874D00',
  scrim: '#00000080',
  toast: NAVY,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  primary: SKY,
  onPrimary: '#121212',
  primaryTint: `${SKY}20`,
  accent: SKY,
  link: SKY,
  background: '#121212',
  surface: '#1E1E1E',
  input: '#2C2C2E',
  raised: '#46464A',
  border: '#333333',
  track: '#55555A',
  text: '#F0F0F0',
  muted: '#AAAAAA',
  danger: '#FF7A72',
  dangerTint: '#FF453A20',
  success: '#32D74B',
  warning: '#FF9F0A',
  scrim: '#00000099',
  toast: '#26314F',
};
