// Not MD3LightTheme, the same object, for which Paper's Babel plugin falls back to bundling the whole library.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    onPrimary: colors['on-primary'],
    primaryContainer: colors['primary-container'],
    onPrimaryContainer: colors['on-primary-container'],
    background: colors.background,
    onBackground: colors['on-surface'],
    surface: colors.surface,
    surfaceVariant: colors['surface-container'],
    onSurface: colors['on-surface'],
    onSurfaceVariant: colors['on-surface-variant'],
    outline: colors.outline,
    outlineVariant: colors['outline-variant'],
    error: colors.error,
    errorContainer: colors['error-container'],
    onErrorContainer: colors['on-error-container'],
  },
};
