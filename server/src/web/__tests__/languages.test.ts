import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createUser, sendRequest, type ReachableServer } from '../../../../test/support/testUsers';

const PUBLIC_PATHS = [
  '/',
  '/privacy',
  '/rules',
  '/contact',
  '/delete-account',
  '/invite/ABCD2345',
  '/invite/A',
  '/no/such/page',
];
const EMAIL = 'ana@example.com';

function requestPage(server: ReachableServer, path: string, language: string, body?: object) {
  const headers = { accept: 'text/html', 'accept-language': language };
  return sendRequest(server, body ? 'POST' : 'GET', path, { headers, body });
}

/** The texts of two words or more. */
function listPhrases(html: string) {
  return html
    .split(/<[^>]*>/)
    .map((text) => text.trim())
    .filter((text) => /\p{L} \p{L}/u.test(text));
}

test.for(['es', 'de'])('no public page has English text in %s', async (language, { server }) => {
  for (const path of PUBLIC_PATHS) {
    const englishPhrases = listPhrases((await requestPage(server, path, 'en')).text);

    const { text } = await requestPage(server, path, language);

    expect(text).toContain(`<html lang="${language}">`);
    expect(text).not.toMatch(/undefined|\{\{/);
    expect(listPhrases(text).filter((phrase) => englishPhrases.includes(phrase))).toEqual([]);
  }
});

test('a page declares its language to caches', async ({ server }) => {
  const { headers } = await requestPage(server, '/rules', 'de-AT');

  expect(headers.get('vary')).toContain('Accept-Language');
  expect(headers.get('content-language')).toBe('de');
});

test('the lang parameter overrides the header', async ({ server }) => {
  const { text } = await requestPage(server, '/rules?lang=es', 'de');

  expect(text).toContain('<h1>Normas de la comunidad</h1>');
});

test("a form's error is in the page's language", async ({ server }) => {
  const { text } = await requestPage(server, '/delete-account/code', 'de', { email: 'ana' });

  expect(text).toContain('Gib eine E-Mail-Adresse wie name@example.com ein.');
});

test('a value in a sentence is escaped', async ({ server }) => {
  const { text } = await requestPage(server, '/delete-account', 'de', { email: '<b>', code: '1' });

  expect(text).toContain('an &lt;b&gt; geschickt');
});

test('the console stays English', async ({ server }) => {
  const { text } = await requestPage(server, '/console', 'de');

  expect(text).toContain('<html lang="en">');
  expect(text).toContain('E-mail address');
});

test.for([
  ['/auth/code', 'Tu código de acceso a Wayfellow'],
  ['/delete-account/code', 'Tu código para eliminar tu cuenta de Wayfellow'],
] as const)('the mail of %s follows Accept-Language', async ([path, subject], { server }) => {
  await requestPage(server, path, 'es-MX', { email: EMAIL });

  expect(server.mailbox.mails.at(-1)).toMatchObject({ subject });
});

test("an account's locale takes precedence for its mail", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await ana.call(accountRoutes.updateMe, { body: { locale: 'de' } });

  await requestPage(server, '/auth/code', 'es', { email: ana.email });

  expect(server.mailbox.mails.at(-1)).toMatchObject({ subject: 'Dein Anmeldecode für Wayfellow' });
});

test('an unsupported locale is rejected', async ({ server }) => {
  const ana = await createUser(server, 'Ana');

  expect(await ana.request('PATCH', '/me', { locale: 'fr' })).toMatchObject({ status: 422 });
});
