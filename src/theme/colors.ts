/** Colours of what is drawn on the gradient or the camera; equal in both themes. */
const overlayColors = {
  onGradient: '#FFFFFF',
  onGradientSurface: 'rgba(0, 0, 0, 0.22)',
  onGradientTrack: 'rgba(255, 255, 255, 0.28)',
  backdrop: 'rgba(4, 14, 22, 0.6)',
  cameraBackground: '#14242F',
};

export const lightColors = {
  background: '#F0F7FB',
  surface: '#FFFFFF',
  surfaceMuted: '#E4EFF6',
  border: '#D8E7F1',
  inputBorder: '#7690A2',
  text: '#0E2636',
  textMuted: '#50677A',
  primary: '#09669C',
  onPrimary: '#FFFFFF',
  primarySurface: '#E0F0FA',
  success: '#14683A',
  successSurface: '#DFF3E7',
  warning: '#8C4A06',
  warningSurface: '#FDEFD6',
  danger: '#B0241C',
  dangerSurface: '#FCE6E3',
  gradientStart: '#07456B',
  gradientEnd: '#0A7C90',
  ...overlayColors,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#08151F',
  surface: '#112433',
  surfaceMuted: '#1B3445',
  border: '#1F394C',
  inputBorder: '#5F7D92',
  text: '#E8F2F8',
  textMuted: '#9DB4C4',
  primary: '#66BEF0',
  onPrimary: '#06202F',
  primarySurface: '#143850',
  success: '#72D59D',
  successSurface: '#12392A',
  warning: '#F3BC6B',
  warningSurface: '#3D2E14',
  danger: '#FF9D94',
  dangerSurface: '#45211F',
  gradientStart: '#0A3C5C',
  gradientEnd: '#0A6878',
  ...overlayColors,
};

/** Pairs of a foreground and the surface on which it keeps a contrast of at least 4.5. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  primary: { foreground: 'primary', background: 'primarySurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  onGradient: { foreground: 'onGradient', background: 'onGradientSurface' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
