import type { Color } from '../api/generated';

export const lightColors = {
  background: '#FCFAF7',
  surface: '#F2F0E8',
  skeleton: '#E9E6DB',
  garmentTile: '#F2F0E8',
  onGarmentTile: '#1E1E1E',
  accent: '#F4C753',
  onAccent: '#1E1E1E',
  accentTint: '#FFE9B1',
  accentText: '#8A6100',
  text: '#1E1E1E',
  secondaryText: '#625845',
  inverseSurface: '#2C2C2C',
  onInverseSurface: '#F5F5F5',
  inverseAccentText: '#F4C753',
  divider: '#DDDDDD',
  swatchOutline: '#C9C4B6',
  destructive: '#C62828',
  scrim: 'rgba(23, 21, 18, 0.55)',
  onScrim: '#FFFFFF',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  background: '#171512',
  surface: '#26231E',
  skeleton: '#2F2B25',
  // Light enough for black garments to stay visible.
  garmentTile: '#CFCABE',
  accentTint: '#4A3C16',
  accentText: '#F4C753',
  text: '#F5F2EA',
  secondaryText: '#B9B09D',
  inverseSurface: '#F5F2EA',
  onInverseSurface: '#1E1E1E',
  inverseAccentText: '#8A6100',
  divider: '#3A362F',
  swatchOutline: '#7A7364',
  destructive: '#FF8A80',
};

export const swatchColors: Record<Color, string> = {
  black: '#1E1E1E',
  white: '#FFFFFF',
  grey: '#9A9A98',
  beige: '#DCC9A6',
  brown: '#7B5235',
  red: '#CF3A32',
  burgundy: '#742335',
  orange: '#E8833A',
  yellow: '#F0CD4A',
  green: '#41905A',
  olive: '#73753F',
  teal: '#2A8A8C',
  blue: '#5189D0',
  navy: '#22325A',
  purple: '#7E5AAB',
  pink: '#EDA3B8',
};
