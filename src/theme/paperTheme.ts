import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { colors, tones } from './colors';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: tones.info.background,
    onPrimaryContainer: tones.info.foreground,
    secondary: colors.textSecondary,
    secondaryContainer: tones.neutral.background,
    onSecondaryContainer: tones.neutral.foreground,
    background: colors.background,
    onBackground: colors.text,
    surface: colors.surface,
    onSurface: colors.text,
    surfaceVariant: tones.neutral.background,
    onSurfaceVariant: colors.textSecondary,
    inverseSurface: colors.text,
    inverseOnSurface: colors.surface,
    inversePrimary: colors.headerSky,
    outline: colors.border,
    outlineVariant: colors.divider,
    error: tones.danger.foreground,
    backdrop: colors.backdrop,
    elevation: {
      level0: colors.transparent,
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  },
};
