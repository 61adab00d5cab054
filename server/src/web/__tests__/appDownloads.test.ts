import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../test/support/testServer';
import { sendRequest } from '../../../../test/support/testUsers';

const DOWNLOAD_URLS = {
  APP_STORE_URL: 'https://apps.example.com/wayfellow',
  TESTFLIGHT_URL: 'https://testflight.example.com/join/abc',
  PLAY_STORE_URL: 'https://play.example.com/wayfellow',
  APK_URL: 'https://walk.example.com/download/wayfellow.apk',
};

async function readInvitePage(settings: Record<string, string>) {
  const server = await startTestServer({ settings });
  onTestFinished(server.stop);
  return (await sendRequest(server, 'GET', '/invite/ABCD2345')).text;
}

test('without a download, the invite page says whom to ask', async () => {
  const page = await readInvitePage({});

  expect(page).not.toContain('Install the app');
  expect(page).toContain('Ask the friend who invited you');
});

test('TestFlight and an APK are linked with their instructions', async () => {
  const { TESTFLIGHT_URL, APK_URL } = DOWNLOAD_URLS;

  const page = await readInvitePage({ TESTFLIGHT_URL, APK_URL });

  expect(page).toContain(`href="${TESTFLIGHT_URL}">Get it for iPhone`);
  expect(page).toContain('free TestFlight app');
  expect(page).toContain(`href="${APK_URL}">Get it for Android`);
  expect(page).toContain('open the downloaded file');
});

test('the stores take precedence over TestFlight and an APK', async () => {
  const page = await readInvitePage(DOWNLOAD_URLS);

  expect(page).toContain(`href="${DOWNLOAD_URLS.APP_STORE_URL}">Get it for iPhone`);
  expect(page).toContain(`href="${DOWNLOAD_URLS.PLAY_STORE_URL}">Get it for Android`);
  expect(page).not.toMatch(/testflight|\.apk|downloaded file/i);
});

test('a platform without a download is named and has no button', async () => {
  const page = await readInvitePage({ APK_URL: DOWNLOAD_URLS.APK_URL });

  expect(page).toContain('no iPhone download');
  expect(page).not.toContain('Get it for iPhone');
});
