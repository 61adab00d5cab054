import type { Appearance } from 'react-native';
import type { Client } from '@/client/createClient';
import { palettes } from '@/theme/palettes';

/** Gives the system's own views, such as pickers and the share sheet, the chosen appearance. */
export function syncSystemAppearance(
  client: Pick<Client, 'appearance'>,
  systemAppearance: Pick<typeof Appearance, 'setColorScheme'>,
): void {
  client.appearance.subscribe(({ appearance }) => {
    if (appearance === 'system') systemAppearance.setColorScheme('unspecified');
    else systemAppearance.setColorScheme(palettes[appearance].isDark ? 'dark' : 'light');
  });
}
