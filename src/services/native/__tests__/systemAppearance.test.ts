import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { syncSystemAppearance } from '../systemAppearance';

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['frosted', 'dark'],
  ['system', 'unspecified'],
])('choosing %s sets the colour scheme to %s', (appearance, colorScheme) => {
  const client = { appearance: createStore(() => ({ appearance: 'system' })) };
  const setColorScheme = vi.fn();
  syncSystemAppearance(client, { setColorScheme });

  client.appearance.setState({ appearance });

  expect(setColorScheme).toHaveBeenCalledExactlyOnceWith(colorScheme);
});
