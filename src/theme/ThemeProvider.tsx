import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { PaperProvider, useTheme } from 'react-native-paper';
import {
  DARK_BANNER_COLORS,
  DARK_COLORS,
  LIGHT_BANNER_COLORS,
  LIGHT_COLORS,
  VIEWER_COLORS,
  type AppColors,
} from './colors';
import { buildPaperTheme } from './paperTheme';

const LIGHT_PAPER_THEME = buildPaperTheme(LIGHT_COLORS, false);
const DARK_PAPER_THEME = buildPaperTheme(DARK_COLORS, true);

const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): AppColors {
  return use(ColorsContext);
}

export function ThemeProvider({
  isDark,
  children,
}: PropsWithChildren<{ isDark: boolean }>): ReactNode {
  return (
    <ColorsContext value={isDark ? DARK_COLORS : LIGHT_COLORS}>
      <PaperProvider theme={isDark ? DARK_PAPER_THEME : LIGHT_PAPER_THEME}>
        {children}
      </PaperProvider>
    </ColorsContext>
  );
}

/** Gives `children` the colours of the dark banner. */
export function BannerTheme({ children }: PropsWithChildren): ReactNode {
  const colors = useTheme().dark ? DARK_BANNER_COLORS : LIGHT_BANNER_COLORS;
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}

/** Gives `children` the colours of the black photo viewer. */
export function ViewerTheme({ children }: PropsWithChildren): ReactNode {
  return <ColorsContext value={VIEWER_COLORS}>{children}</ColorsContext>;
}
