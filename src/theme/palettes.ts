const light = {
  background: '#f5f5f5',
  surface: '#ffffff',
  /** A panel inside a surface, such as the preview in a sheet. */
  inset: '#f5f5f5',
  input: '#ececec',
  /** The selected segment of a segmented control. */
  thumb: '#ffffff',
  border: '#e6e6e6',
  text: '#1c1c1c',
  secondary: '#666666',
  primary: '#8a6100',
  primaryTint: '#fbf1d7',
  chartLine: '#b07d0c',
  button: '#e9b949',
  onButton: '#1c1500',
  onButtonMuted: '#54420f',
  gain: '#1b7a3d',
  gainTint: '#e3f4e8',
  loss: '#c62828',
  lossTint: '#fde9e7',
  /** Callouts and toasts, which contrast with the screen. */
  inverse: '#1c1c1c',
  onInverse: '#f5f5f5',
  onInverseMuted: '#bdbdbd',
  onAvatar: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.45)',
  shadow: 'rgba(0, 0, 0, 0.07)',
  transparent: 'transparent',
  seriesBlue: '#1976d2',
  seriesPurple: '#7e57c2',
  seriesTeal: '#00897b',
  seriesPink: '#d81b60',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  ...light,
  background: '#121212',
  surface: '#1e1e1e',
  inset: '#161616',
  input: '#2c2c2c',
  thumb: '#484848',
  border: '#2c2c2c',
  text: '#f5f5f5',
  secondary: '#a8a8a8',
  primary: '#e9b949',
  primaryTint: '#332a14',
  chartLine: '#e9b949',
  gain: '#5fd08a',
  gainTint: '#17301f',
  loss: '#ff7b72',
  lossTint: '#3a1d1b',
  inverse: '#f5f5f5',
  onInverse: '#1c1c1c',
  onInverseMuted: '#555555',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  shadow: 'transparent',
  seriesBlue: '#64b5f6',
  seriesPurple: '#b39ddb',
  seriesTeal: '#4dd0c1',
  seriesPink: '#f48fb1',
};

export const PALETTES: Record<ColorScheme, Palette> = {light, dark};

/** The gold of result cards, the same in both schemes. Use `onButton` on it. */
export const GOLD_GRADIENT = ['#f3d27a', '#e9b949', '#dba42e'] as const;

/** Backgrounds of initials; `onAvatar` has a contrast of 4.5 or more on each. */
export const AVATAR_COLORS = [
  '#8a6100',
  '#1565c0',
  '#455a64',
  '#6a43b5',
  '#00796b',
  '#ad1457',
] as const;
