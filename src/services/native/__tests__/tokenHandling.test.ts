import { expect, test, vi } from 'vitest';
import { createSocketOpener } from '../nativeSocket';
import { createSecretStorage } from '../secretStorage';

test('a secret is stored as readable after the first unlock, on this device only', async () => {
  const secureStore = { setItemAsync: vi.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 };

  await createSecretStorage(secureStore).setItem('session.tokens', 'secret');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('session.tokens', 'secret', {
    keychainAccessible: 1,
  });
});

test('the socket sends the token in the Authorization header and not in the URL', () => {
  const WebSocketClass = vi.fn();

  createSocketOpener(WebSocketClass)('wss://walk.example.com/ws', 'secret');

  expect(WebSocketClass).toHaveBeenCalledWith('wss://walk.example.com/ws', undefined, {
    headers: { Authorization: 'Bearer secret' },
  });
});
