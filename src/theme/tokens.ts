/** The one source of colour, type and shape. Tailwind and Paper both read it. */
export const colors = {
  primary: '#0368FE',
  'on-primary': '#FFFFFF',
  'primary-container': '#E6F0FF',
  'on-primary-container': '#0250C4',
  accent: '#03A8FE',
  navy: '#000D3A',
  background: '#FCF9F8',
  surface: '#FFFFFF',
  'surface-container': '#F0EDED',
  'on-surface': '#1C1B1B',
  'on-surface-variant': '#3E4944',
  outline: '#66716B',
  'outline-variant': '#BDC9C2',
  // Each `on-…-container` is its signal colour darkened until text reaches 4.5:1.
  success: '#2E9E5B',
  'success-container': '#E3F4EA',
  'on-success-container': '#17693A',
  error: '#D64545',
  'error-container': '#FCE9E8',
  'on-error-container': '#A92525',
  warning: '#FEB64E',
  'warning-container': '#FFF1DA',
  'on-warning-container': '#714800',
} as const;
export type ColorRole = keyof typeof colors;

/** A hue for icons and bars, and the pastel that stands behind it. */
export const hues = {
  blue: { strong: colors.primary, pastel: colors['primary-container'] },
  violet: { strong: '#7C3AED', pastel: '#F1EBFD' },
  amber: { strong: '#835400', pastel: colors['warning-container'] },
  teal: { strong: '#1E8E85', pastel: '#E1F4F2' },
  brick: { strong: '#873D34', pastel: '#F8E9E6' },
} as const;
export type Hue = keyof typeof hues;

export const gradients = {
  band: [colors.primary, colors.navy],
  // Primary holds for the first half so that white text on it stays readable.
  action: [colors.primary, colors.primary, colors.accent],
  edgeFade: [`${colors.background}00`, colors.background],
} as const;

export const shadows = {
  card: '0 2px 10px rgba(0, 13, 58, 0.06)',
  floating: '0 10px 28px rgba(0, 13, 58, 0.14)',
  bar: '0 -3px 14px rgba(0, 13, 58, 0.08)',
  glow: '0 6px 16px rgba(3, 104, 254, 0.32)',
} as const;

/** React Native picks no weight within a family, so each weight is a family of its own. */
export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

/** Size and line height. */
export const typeScale = {
  'display-lg': [40, 48],
  display: [32, 40],
  'headline-lg': [24, 32],
  headline: [20, 28],
  'body-lg': [18, 26],
  body: [16, 22],
  label: [14, 20],
  caption: [12, 16],
} as const;

export const radii = { input: 12, button: 14, card: 16, panel: 24, sheet: 32 } as const;

/** On a tablet, content keeps to a column this wide. */
export const COLUMN_WIDTH = 720;
