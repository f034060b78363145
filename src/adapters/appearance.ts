import { Appearance as SystemAppearance } from 'react-native';
import type { Appearance } from '../types/platform';

const COLOR_SCHEMES = { SYSTEM: 'unspecified', LIGHT: 'light', DARK: 'dark' } as const;

export function applyAppearance(appearance: Appearance): void {
  SystemAppearance.setColorScheme(COLOR_SCHEMES[appearance]);
}
