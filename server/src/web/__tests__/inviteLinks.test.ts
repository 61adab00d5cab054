import { expect } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { sendRequest } from '../../../../test/support/testUsers';
import { test } from '../../modules/groups/__tests__/groupTest';

const FINGERPRINT = Array(32).fill('AB').join(':');

test('the landing page links to the app', async ({ server }) => {
  const { text } = await sendRequest(server, 'GET', '/invite/abcd-2345');

  expect(text).toContain('href="wayfellow://invite/ABCD2345"');
});

test('the landing page does not reveal whether a code exists', async ({ server, group }) => {
  const knownCodePage = await sendRequest(server, 'GET', `/invite/${group.inviteCode}`);
  const unknownCodePage = await sendRequest(server, 'GET', '/invite/ZZZZ9999');

  expect(knownCodePage.text.replaceAll(group.inviteCode!, 'ZZZZ9999')).toBe(unknownCodePage.text);
});

test('a malformed link is explained and not echoed', async ({ server }) => {
  const { status, text } = await sendRequest(server, 'GET', '/invite/%3Cmarquee%3E');

  expect(status).toBe(404);
  expect(text).toContain('This invite link is incomplete');
  expect(text).not.toContain('marquee');
});

test('the app-link files name the configured app', async ({ onTestFinished }) => {
  const server = await startTestServer({
    settings: {
      APP_ID: 'com.example.walk',
      APPLE_TEAM_ID: 'TEAM123456',
      ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
    },
  });
  onTestFinished(() => server.stop());

  const apple = await sendRequest(server, 'GET', '/.well-known/apple-app-site-association');
  const android = await sendRequest(server, 'GET', '/.well-known/assetlinks.json');

  expect(apple.body.applinks.details).toEqual([
    { appIDs: ['TEAM123456.com.example.walk'], components: [{ '/': '/invite/*' }] },
  ]);
  expect(android.body).toMatchObject([
    { target: { package_name: 'com.example.walk', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});
