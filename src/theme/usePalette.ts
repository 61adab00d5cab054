import { useColorScheme } from 'react-native';
import { useAppearanceStore } from '@/store/appearanceStore';
import { palettes, type Palette } from './palettes';
import { createContext, use } from 'react';

export const PaletteContext = createContext<Palette>(palettes.light);

/** Follows the system until the member picks an appearance. */
export function useChosenPalette(): Palette {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  if (appearance !== 'system') return palettes[appearance];
  return systemScheme === 'dark' ? palettes.dark : palettes.light;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}
