export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FFF7EE',
  surface: '#FFFFFF',
  surfaceVariant: '#F4ECE2',
  onSurface: '#271D2B',
  onSurfaceVariant: '#6A5D66',
  outline: '#8C7F88',
  outlineVariant: '#E6DCCE',
  primary: '#7B2F8E',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F3DFF7',
  solidContainer: '#CDEDE3',
  solid: '#0F5545',
  workingContainer: '#FFE7B0',
  working: '#6B4700',
  error: '#C0262B',
  errorContainer: '#FDE7E4',
  inverseSurface: '#2E2633',
  inverseOnSurface: '#F7F0EA',
  inversePrimary: '#E2A6F2',
  backdrop: '#17121A80',
  cardShadow: '#5A3A1414',
  floatingShadow: '#271D2B40',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#17121A',
  surface: '#231C27',
  surfaceVariant: '#2E2633',
  onSurface: '#F7F0EA',
  onSurfaceVariant: '#B5A8B4',
  outline: '#8F8290',
  outlineVariant: '#3D3443',
  primary: '#E2A6F2',
  onPrimary: '#35103F',
  primaryContainer: '#432A4B',
  solidContainer: '#17403A',
  solid: '#9BE3CF',
  workingContainer: '#4A3710',
  working: '#FFD98A',
  error: '#FF8A80',
  errorContainer: '#47211F',
  // A light snackbar would glare in a dark room.
  inverseSurface: '#463B4D',
  inverseOnSurface: '#F7F0EA',
  inversePrimary: '#E2A6F2',
  backdrop: '#000000A6',
  cardShadow: '#00000000',
  floatingShadow: '#00000080',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The timer looks the same in both color schemes. `control` is the fill of its buttons. */
export const TIMER_COLORS = {
  normal: { background: '#000000', foreground: '#FFFFFF', control: '#242424' },
  lastMinute: { background: '#FFB000', foreground: '#000000', control: '#E09B00' },
  over: { background: '#C81E1E', foreground: '#FFFFFF', control: '#9C1717' },
} as const;
