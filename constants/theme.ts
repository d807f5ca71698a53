const light = {
  background: '#FAF8F2',
  surface: '#FFFFFF',
  surfaceVariant: '#F0EDE3',
  divider: '#E2DED1',
  outline: '#8B8A7C',
  scrim: '#18211C99',
  onSurface: '#18211C',
  onSurfaceVariant: '#4C554E',
  onSurfaceMuted: '#666D64',
  primary: '#14503C',
  onPrimary: '#FAF8F2',
  primaryContainer: '#E1EADF',
  featureCard: '#14503C',
  onFeatureCard: '#FAF8F2',
  success: '#1E6B43',
  successContainer: '#E0EEDF',
  warning: '#8F5B00',
  warningContainer: '#F8EACB',
  error: '#AE3226',
  errorContainer: '#F9E2DC',
  tentFill: '#D9642B',
  tentShade: '#B84E1C',
  northLabel: '#B84E1C',
  sunFill: '#EDB25E',
  windStroke: '#2F6486',
  slopeStroke: '#76603A',
  groundFill: '#E9E8CF',
  waterFill: '#B5D3DE',
  treeFill: '#8FAE80',
  treeStroke: '#5E8559',
};

export type Palette = typeof light;
export type ColorToken = keyof Palette;
export type ThemeName = 'light' | 'dark' | 'red';

const dark: Palette = {
  background: '#121815',
  surface: '#1B231F',
  surfaceVariant: '#232D28',
  divider: '#2E3933',
  outline: '#6E7B72',
  scrim: '#000000B3',
  onSurface: '#ECE8DA',
  onSurfaceVariant: '#B9BCAE',
  onSurfaceMuted: '#979E90',
  primary: '#A9CBA4',
  onPrimary: '#121815',
  primaryContainer: '#26352C',
  featureCard: '#1E3D30',
  onFeatureCard: '#ECE8DA',
  success: '#8FD0A0',
  successContainer: '#1E3326',
  warning: '#E6B95C',
  warningContainer: '#382E16',
  error: '#F29484',
  errorContainer: '#3C211D',
  tentFill: '#E58249',
  tentShade: '#C4652F',
  northLabel: '#E58249',
  sunFill: '#E6B95C',
  windStroke: '#8DBBDA',
  slopeStroke: '#CDB88C',
  groundFill: '#242D22',
  waterFill: '#28495A',
  treeFill: '#46633F',
  treeStroke: '#6F9566',
};

const red: Palette = {
  background: '#000000',
  surface: '#120000',
  surfaceVariant: '#1C0000',
  divider: '#3A0000',
  outline: '#C00000',
  scrim: '#000000D9',
  onSurface: '#FF3B30',
  onSurfaceVariant: '#F52E24',
  onSurfaceMuted: '#F02A20',
  primary: '#FF3B30',
  onPrimary: '#000000',
  primaryContainer: '#240000',
  featureCard: '#240000',
  onFeatureCard: '#FF3B30',
  success: '#FF3B30',
  successContainer: '#1C0000',
  warning: '#FF3B30',
  warningContainer: '#1C0000',
  error: '#FF3B30',
  errorContainer: '#1C0000',
  tentFill: '#C01810',
  tentShade: '#800C08',
  northLabel: '#FF3B30',
  sunFill: '#FF3B30',
  windStroke: '#FF3B30',
  slopeStroke: '#F02A20',
  groundFill: '#0E0000',
  waterFill: '#2A0000',
  treeFill: '#300000',
  treeStroke: '#A01008',
};

export const palettes: Record<ThemeName, Palette> = { light, dark, red };

export const fonts = {
  serif: 'Fraunces_600SemiBold',
  sans: 'PublicSans_400Regular',
  sansBold: 'PublicSans_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 56, lineHeight: 72 },
  title: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 42 },
  heading: { fontFamily: fonts.serif, fontSize: 22, lineHeight: 30 },
  subheading: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 23 },
  button: { fontFamily: fonts.sansBold, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.sans, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: fonts.sansBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.sansBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.sansBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const;

export const spacing = {
  xxs: 4,
  xs: 8,
  sm: 12,
  md: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;
export const radii = { control: 12, card: 16, full: 999 } as const;
export const touchTarget = { minimum: 48, primary: 54 } as const;
export const durationsMs = { snap: 80, fast: 150, standard: 220 } as const;

/** Status tones, each with a foreground token and the container token that it is legible on. */
export const tones = {
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  neutral: { foreground: 'onSurface', container: 'surfaceVariant' },
} as const satisfies Record<string, { foreground: ColorToken; container: ColorToken }>;

export type Tone = keyof typeof tones;
