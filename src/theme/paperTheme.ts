import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { BACKDROP_COLOR, type AppColors } from './colors';
import { FONT_FAMILY } from './tokens';

/** Sets every Material colour role, because an unset role keeps Paper's default purple. */
export function buildPaperTheme(colors: AppColors, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { card, status } = colors;
  return {
    ...baseTheme,
    roundness: 12,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.text,
      secondary: colors.text,
      onSecondary: card,
      secondaryContainer: colors.inset,
      onSecondaryContainer: colors.text,
      tertiary: colors.secondaryText,
      onTertiary: card,
      tertiaryContainer: colors.inset,
      onTertiaryContainer: colors.text,
      error: status.danger.text,
      onError: status.danger.background,
      errorContainer: status.danger.background,
      onErrorContainer: status.danger.text,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.inset,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.divider,
      inverseSurface: colors.text,
      inverseOnSurface: card,
      inversePrimary: colors.accentTint,
      shadow: baseTheme.colors.shadow,
      scrim: baseTheme.colors.scrim,
      backdrop: BACKDROP_COLOR,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}
