import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(palettes.light);

/** Follows the system until the member picks an appearance. */
export function useChosenPalette(appearance: keyof typeof palettes | 'system'): Palette {
  const systemScheme = useColorScheme();
  if (appearance !== 'system') return palettes[appearance];
  return systemScheme === 'dark' ? palettes.dark : palettes.light;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
