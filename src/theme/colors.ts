import type { Risk } from '../domain/model';

export const LIGHT_COLORS = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  text: '#0E1B2A',
  secondaryText: '#526275',
  border: '#DFE6EE',
  /** The outline of fields and chips: 3:1 against the background, unlike `border`. */
  controlBorder: '#7C8B9D',
  accent: '#5433E0',
  accentSurface: '#E9E4FD',
  onAccent: '#FFFFFF',
  danger: '#B3121B',
  mapBackground: '#E8F0F8',
  mapContour: '#D3E0ED',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#0B1420',
  surface: '#162233',
  text: '#F1F5FA',
  secondaryText: '#9FB0C4',
  border: '#2A394D',
  controlBorder: '#64778F',
  accent: '#A996FF',
  accentSurface: '#292554',
  onAccent: '#0B1420',
  danger: '#FF8F8F',
  mapBackground: '#111D2C',
  mapContour: '#1F3046',
};

/** The same in both themes. `onFill` is the colour of text on `fill`. */
export const RISK_COLORS: Record<Risk, { fill: string; onFill: string }> = {
  low: { fill: '#009E73', onFill: '#0E1B2A' },
  medium: { fill: '#0072B2', onFill: '#FFFFFF' },
  high: { fill: '#F08C00', onFill: '#0E1B2A' },
  extreme: { fill: '#B3121B', onFill: '#FFFFFF' },
};
