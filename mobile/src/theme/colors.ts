const constantColors = {
  'on-accent': '#FFFFFF',
  /** Text on an `on-accent` surface, which is white in both themes. */
  accent: '#C2410C',
  'accent-shade': '#0000002E',
  scrim: '#020617',
  overlay: '#3F3F46B3',
  'marker-free': '#16A34A',
  'marker-booked': '#DC2626',
  'marker-occupied': '#F5B400',
  'marker-mine': '#2563EB',
};

const lightColors = {
  ...constantColors,
  background: '#F1F5F9',
  card: '#FFFFFF',
  input: '#F1F5F9',
  border: '#E2E8F0',
  outline: '#8494AB',
  foreground: '#0F172A',
  secondary: '#5B6B82',
  inverse: '#0F172A',
  'on-inverse': '#F8FAFC',
  primary: '#C2410C',
  'primary-tint': '#FFF1E7',
  illustration: '#FFE1CC',
  free: '#15803D',
  'free-tint': '#DCFCE7',
  booked: '#B91C1C',
  'booked-tint': '#FEE2E2',
  occupied: '#92600A',
  'occupied-tint': '#FEF3C7',
  mine: '#1D4ED8',
  'mine-tint': '#DBEAFE',
};

export type ColorName = keyof typeof lightColors;
export type ThemeColors = Record<ColorName, string>;

const darkColors: ThemeColors = {
  ...constantColors,
  background: '#0F172A',
  card: '#1E293B',
  input: '#2A374B',
  border: '#334155',
  outline: '#6B7C95',
  foreground: '#F8FAFC',
  secondary: '#94A3B8',
  inverse: '#3B4A61',
  'on-inverse': '#F8FAFC',
  primary: '#FB923C',
  'primary-tint': '#3B2A22',
  illustration: '#3B2A22',
  free: '#4ADE80',
  'free-tint': '#14372A',
  booked: '#FCA5A5',
  'booked-tint': '#44212B',
  occupied: '#FACC15',
  'occupied-tint': '#40361A',
  mine: '#93C5FD',
  'mine-tint': '#1E3A66',
};

export const themeColors = { light: lightColors, dark: darkColors };

/** The last stop is too light for white text, so it is confined to the far corner. */
export const accentGradient = {
  colors: ['#B93C0B', '#D04708', '#EA600F'],
  locations: [0, 0.7, 1],
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px #0F172A0D' },
  floating: { boxShadow: '0 8px 24px #0F172A29' },
  accent: { boxShadow: '0 6px 14px #EA600F47' },
};
