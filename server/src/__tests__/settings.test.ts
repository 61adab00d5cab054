import { expect, test } from 'vitest';
import { TEST_SETTINGS } from '../../../test/support/testServer';
import { parseSettings } from '../settings';

const VALID_SETTINGS = { ...TEST_SETTINGS, DATABASE_URL: 'postgres://localhost/wayfellow' };

test.each(['DATABASE_URL', 'SMTP_URL', 'MAIL_FROM', 'PUBLIC_URL', 'SUPPORT_EMAIL', 'SECRET_KEY'])(
  'a missing %s is named',
  (name) => {
    expect(() => parseSettings({ ...VALID_SETTINGS, [name]: undefined })).toThrow(name);
  },
);

test('PUBLIC_URL needs https unless its host is loopback', () => {
  expect(() => parseSettings({ ...VALID_SETTINGS, PUBLIC_URL: 'http://walk.example.com' })).toThrow(
    'PUBLIC_URL: must use https',
  );
});

test('SMTP to another host always requires TLS', () => {
  const settings = parseSettings({
    ...VALID_SETTINGS,
    SMTP_URL: 'smtp://mail.example.com:587?ignoreTLS=true',
  });

  expect(settings.SMTP_URL).toBe('smtp://mail.example.com:587?requireTLS=true');
});

test("PUBLIC_URL gets a lower-case host, which Android's app links need", () => {
  const settings = parseSettings({ ...VALID_SETTINGS, PUBLIC_URL: 'https://Walk.Example.com/' });

  expect(settings.PUBLIC_URL).toBe('https://walk.example.com');
});

test.each([
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', 'localhost'],
  ['APPLE_TEAM_ID', 'Ana Example'],
  ['ANDROID_CERT_FINGERPRINTS', Array(20).fill('AB').join(':')],
])('an invalid %s of %s is named', (name, value) => {
  expect(() => parseSettings({ ...VALID_SETTINGS, [name]: value })).toThrow(name);
});

test('TRUST_PROXY takes addresses, subnets and range names', () => {
  const settings = parseSettings({ ...VALID_SETTINGS, TRUST_PROXY: '::1, 10.0.0.0/8, loopback' });

  expect(settings.TRUST_PROXY).toEqual(['::1', '10.0.0.0/8', 'loopback']);
});

test("a fingerprint is read from keytool's whole line", () => {
  const fingerprint = Array(32).fill('AB').join(':');

  const settings = parseSettings({
    ...VALID_SETTINGS,
    ANDROID_CERT_FINGERPRINTS: `SHA256: ${fingerprint}`,
  });

  expect(settings.ANDROID_CERT_FINGERPRINTS).toEqual([fingerprint]);
});

test('SUPPORT_EMAIL loses its display name, which would break mailto links', () => {
  const settings = parseSettings({ ...VALID_SETTINGS, SUPPORT_EMAIL: 'Help <help@example.com>' });

  expect(settings.SUPPORT_EMAIL).toBe('help@example.com');
});

test('moderator addresses are split and normalised', () => {
  const settings = parseSettings({
    ...VALID_SETTINGS,
    MODERATOR_EMAILS: ' A@Example.com, b@example.com ',
  });

  expect(settings.MODERATOR_EMAILS).toEqual(['a@example.com', 'b@example.com']);
});

test('an empty optional setting takes its default', () => {
  expect(parseSettings({ ...VALID_SETTINGS, PORT: '' }).PORT).toBe(3000);
});

test.each(['Help@example.com', 'Wayfellow <help@example.com>'])(
  'without MODERATOR_EMAILS the moderator is the address in SUPPORT_EMAIL %s',
  (SUPPORT_EMAIL) => {
    const settings = parseSettings({
      ...VALID_SETTINGS,
      SUPPORT_EMAIL,
      MODERATOR_EMAILS: undefined,
    });

    expect(settings.MODERATOR_EMAILS).toEqual(['help@example.com']);
  },
);
