const LIGHT_PALETTE = {
  background: '#FAF9FD',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEDF2',
  surfaceSelected: '#E3E2E6',
  text: '#1A1B1F',
  textSecondary: '#44474F',
  textPlaceholder: '#6B6E77',
  border: '#C4C6D0',
  borderStrong: '#747780',
  primary: '#000A23',
  primaryText: '#FFFFFF',
  brand: '#000A23',
  brandText: '#FFFFFF',
  brandTextSecondary: '#AEC6FE',
  brandMuted: '#FFFFFF26',
  accent: '#FDC425',
  accentText: '#251A00',
  accentForeground: '#785A00',
  emphasis: '#000A23',
  emphasisText: '#FFFFFF',
  error: '#BA1A1A',
  errorSurface: '#FFDAD6',
  errorText: '#FFFFFF',
  info: '#2E4675',
  infoSurface: '#D8E2FF',
  success: '#166534',
  successSurface: '#DCFCE7',
  warning: '#92400E',
  warningSurface: '#FEF3C7',
  shadow: '#0A1628',
  scrim: '#00000099',
  canvas: '#0E0E0E',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorToken = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#131313',
  surface: '#1C1B1B',
  surfaceMuted: '#2A2A2A',
  surfaceSelected: '#353534',
  text: '#E5E2E1',
  textSecondary: '#C4C6D0',
  textPlaceholder: '#8E909A',
  border: '#44474F',
  borderStrong: '#8E909A',
  primary: '#AEC6FE',
  primaryText: '#001A42',
  brand: '#00204E',
  brandText: '#FFFFFF',
  brandTextSecondary: '#AEC6FE',
  brandMuted: '#FFFFFF26',
  accent: '#FDC400',
  accentText: '#251A00',
  accentForeground: '#FDC400',
  emphasis: '#FDC400',
  emphasisText: '#001A42',
  error: '#FFB4AB',
  errorSurface: '#690005',
  errorText: '#690005',
  info: '#AEC6FE',
  infoSurface: '#00204E',
  success: '#4ADE80',
  successSurface: '#052E16',
  warning: '#FBBF24',
  warningSurface: '#3E2E00',
  shadow: '#000000',
  scrim: '#00000099',
  canvas: '#0E0E0E',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

// Android picks a custom font's weight by family name, not by fontWeight.
export const FONT_FAMILIES = {
  lexend400: 'Lexend_400Regular',
  lexend500: 'Lexend_500Medium',
  lexend600: 'Lexend_600SemiBold',
  lexend700: 'Lexend_700Bold',
  lexend800: 'Lexend_800ExtraBold',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'error';

export const TONE_COLORS: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceSelected' },
  info: { foreground: 'info', background: 'infoSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  error: { foreground: 'error', background: 'errorSurface' },
};

/** How a status appears in a badge. */
export interface StatusLabel {
  label: string;
  tone: Tone;
}
