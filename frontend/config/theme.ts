import type { TextStyle } from 'react-native';

/** Colors over the 3D view and photographs, which do not change with the theme. */
const overlayColors = {
  overlay: 'rgba(15, 23, 42, 0.72)',
  onOverlay: '#FFFFFF',
  onOverlayDisabled: 'rgba(255, 255, 255, 0.4)',
  overlaySelected: '#FFFFFF',
  onOverlaySelected: '#0F172A',
  lamp: '#FCD34D',
  sceneBackground: '#35363A',
};

export const lightColors = {
  ...overlayColors,
  background: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceVariant: '#F1F5F9',
  surfaceRaised: '#FFFFFF',
  onSurface: '#0F172A',
  onSurfaceVariant: '#475569',
  onSurfaceMuted: '#5B6B82',
  divider: '#E2E8F0',
  outline: '#CBD5E1',
  scrim: 'rgba(15, 23, 42, 0.52)',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DBEAFE',
  onPrimaryContainer: '#1D4ED8',
  success: '#047857',
  successContainer: '#D1FAE5',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  error: '#B91C1C',
  errorContainer: '#FEE2E2',
  tertiary: '#6D28D9',
  tertiaryContainer: '#EDE9FE',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...overlayColors,
  background: '#111113',
  surface: '#1C1C1F',
  surfaceVariant: '#252528',
  surfaceRaised: '#5C5C62',
  onSurface: '#FFFFFF',
  onSurfaceVariant: '#D4D4D8',
  onSurfaceMuted: '#A1A1AA',
  divider: '#38383A',
  outline: '#48484A',
  scrim: 'rgba(0, 0, 0, 0.68)',
  primary: '#60A5FA',
  onPrimary: '#0B1220',
  primaryContainer: '#172A4A',
  onPrimaryContainer: '#93C5FD',
  success: '#6EE7B7',
  successContainer: '#10342A',
  warning: '#FCD34D',
  warningContainer: '#3A2C0C',
  error: '#FCA5A5',
  errorContainer: '#421A1A',
  tertiary: '#C4B5FD',
  tertiaryContainer: '#2C2350',
};

export interface ColorPair {
  container: ColorName;
  content: ColorName;
}

export const tones = {
  primary: { container: 'primaryContainer', content: 'onPrimaryContainer' },
  success: { container: 'successContainer', content: 'success' },
  warning: { container: 'warningContainer', content: 'warning' },
  error: { container: 'errorContainer', content: 'error' },
  tertiary: { container: 'tertiaryContainer', content: 'tertiary' },
  neutral: { container: 'divider', content: 'onSurfaceVariant' },
} satisfies Record<string, ColorPair>;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 };

export const radii = { small: 10, control: 16, card: 24, sheet: 32, full: 999 };

export const sizes = { touchTarget: 44, control: 54, maxContentWidth: 640 };

export const cardShadow = '0 2px 8px rgba(15, 23, 42, 0.05)';

/** Text follows the system text size up to this factor. */
export const MAX_FONT_SCALE = 2;
/** A header does not scroll, so larger text in it would crowd out the content. */
export const MAX_HEADER_FONT_SCALE = 1.5;
/** Larger labels over the 3D view would cover it. */
export const MAX_OVERLAY_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 34, lineHeight: 42, letterSpacing: -1 },
  headline: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  subtitle: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
