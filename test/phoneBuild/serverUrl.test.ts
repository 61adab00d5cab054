import { expect, test } from 'vitest';
import { parseServerUrl } from '../../plugins/serverUrl';
import { runExpo, SERVER_URL } from './runExpo';

test('a release export fails for an http URL', async () => {
  const serverUrl = 'http://walk.example.com';

  const releaseExport = runExpo(['export', '--output-dir', 'build/rejected-export'], { serverUrl });

  await expect(releaseExport).rejects.toThrow(
    'A release build needs an https WAYFELLOW_SERVER_URL',
  );
});

test('the server URL reaches the config that expo-constants embeds', async () => {
  const { stdout } = await runExpo(['config', '--type', 'public', '--json']);

  expect(JSON.parse(stdout).extra.serverUrl).toBe(SERVER_URL);
});

test('a release build rejects a missing URL', () => {
  expect(() => parseServerUrl({ NODE_ENV: 'production' })).toThrow('needs an https');
});

test('a development build accepts an http URL', () => {
  const url = parseServerUrl({
    NODE_ENV: 'development',
    WAYFELLOW_SERVER_URL: 'http://localhost:9000',
  });

  expect(url.origin).toBe('http://localhost:9000');
});

test('spaces, capitals and a trailing slash are normalised', () => {
  expect(parseServerUrl({ WAYFELLOW_SERVER_URL: ' HTTPS://Walk.Example.com/ ' }).origin).toBe(
    SERVER_URL,
  );
});

test.each(['walk.example.com', 'ftp://walk.example.com', 'https://walk.example.com/api'])(
  '%s is rejected as not an origin',
  (value) => {
    expect(() => parseServerUrl({ WAYFELLOW_SERVER_URL: value })).toThrow('must be an origin');
  },
);
