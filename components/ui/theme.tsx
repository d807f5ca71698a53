import { createContext, use } from 'react';

import { palettes, type Palette, type ThemeName } from '@/constants/theme';

export const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

export function usePalette(): Palette {
  return palettes[useThemeName()];
}

/** Returns a hook for the styles of the current theme. `factory` runs once per theme. */
export function createStyleHook<Styles>(factory: (palette: Palette) => Styles): () => Styles {
  const cache: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (themeName: ThemeName) => (cache[themeName] ??= factory(palettes[themeName]));

  return function useThemedStyles() {
    'use no memo'; // React Compiler only supports hooks that are declared at module level.
    return getStyles(useThemeName());
  };
}
