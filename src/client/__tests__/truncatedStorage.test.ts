import { readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeServer } from '../../../test/fake/fakeServer';
import { createTestPhone } from '../../../test/support/testPhone';
import { waitUntil } from '../../../test/support/waitUntil';

const VERSION_1_STORE: Record<string, unknown> = JSON.parse(
  readFileSync('test/formats/version1/phoneStore.json', 'utf8'),
);
const KEYS = Object.keys(VERSION_1_STORE);
const ACCOUNT_PREFIX = KEYS[0]!.match(/^account\.[^.]+\./)![0];
const UNSENT_KINDS = ['drafts', 'liveSession', 'writeQueue'];
const SESSION_KEYS = ['session.tokens', 'session.user'];
const CACHE_KEYS = KEYS.filter(
  (key) => !SESSION_KEYS.includes(key) && !UNSENT_KINDS.includes(key.replace(ACCOUNT_PREFIX, '')),
);

/** An offline phone with the first release's store, in which the value of `key` is cut in half. */
async function setUpPhone(key: string) {
  vi.spyOn(console, 'warn').mockReturnValue();
  const phone = await createTestPhone(createFakeServer(), 'Ana');
  const { storage, secrets } = phone.services;
  phone.setOnline(false);
  const fullText = JSON.stringify(VERSION_1_STORE[key]);
  const truncatedText = fullText.slice(0, fullText.length / 2);
  for (const [storedKey, value] of Object.entries(VERSION_1_STORE)) {
    const text = storedKey === key ? truncatedText : JSON.stringify(value);
    await (storedKey === 'session.tokens' ? secrets : storage).setItem(storedKey, text);
  }

  async function launchApp() {
    const account = await phone.launchApp();
    onTestFinished(account.stop);
    await waitUntil(
      'the live session is restored',
      () => account.liveSession.store.getState().isRestored,
    );
    return account;
  }
  const listStoredTexts = async () =>
    Promise.all((await storage.getAllKeys()).map(storage.getItem));
  return { phone, truncatedText, launchApp, listStoredTexts };
}

test.each(CACHE_KEYS)('with %s truncated, the app opens with all unsent data', async (key) => {
  const account = await (await setUpPhone(key)).launchApp();

  expect(account.queue.store.getState().writes).toHaveLength(3);
  expect(Object.values(account.drafts.getState())).toEqual(['Half a thought']);
  expect(account.liveSession.store.getState().session).toMatchObject({ steps: 216 });
  expect(account.unsentStorage.unreadableKinds.getState()).toEqual([]);
});

test.each(CACHE_KEYS)('with %s truncated, notices and finishing a walk still work', async (key) => {
  const { notifier, liveSession, queue } = await (await setUpPhone(key)).launchApp();

  await notifier.announce({
    eventKeys: ['event'],
    notice: { id: 'chat', kind: 'chat', title: '', body: '', path: '/' },
  });
  await liveSession.finish();

  expect(queue.store.getState().writes).toHaveLength(4);
});

describe.each(UNSENT_KINDS)('truncated %s', (kind) => {
  test('is quarantined, and outlasts an erasure of the cache', async () => {
    const { truncatedText, launchApp, listStoredTexts } = await setUpPhone(ACCOUNT_PREFIX + kind);

    await (await launchApp()).eraseCache();

    expect(await listStoredTexts()).toContain(truncatedText);
  });

  test('is reported on each launch until it is acknowledged', async () => {
    const { launchApp } = await setUpPhone(ACCOUNT_PREFIX + kind);
    (await launchApp()).stop();

    const { unsentStorage } = await launchApp();
    expect(unsentStorage.unreadableKinds.getState()).toEqual([kind]);

    await unsentStorage.acknowledgeUnreadable();
    expect((await launchApp()).unsentStorage.unreadableKinds.getState()).toEqual([]);
  });
});

test.each(SESSION_KEYS)(
  'with %s truncated, the app is signed out and keeps unsent data',
  async (key) => {
    const { phone, listStoredTexts } = await setUpPhone(key);

    expect((await phone.launchClient()).store.getState().status).toBe('signedOut');
    expect((await listStoredTexts()).join()).toContain('Written without signal');
  },
);
