import { create } from 'zustand';

export type Appearance = 'system' | 'light' | 'dark' | 'frosted';

export const useAppearanceStore = create<{ appearance: Appearance }>(() => ({
  appearance: 'system',
}));
