import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { signIn, type TestUser } from '../../../../../test/support/testUsers';

const EMAIL = 'ana@example.com';

function submitBirthDate(user: TestUser, birthDate: string, timeZone = 'UTC') {
  return user.request('POST', '/me/birth-date', { birthDate, timeZone });
}

test.for([
  { now: '2026-03-04T15:00Z', birthDate: '2008-03-04', timeZone: 'UTC', status: 200 },
  { now: '2026-03-04T15:00Z', birthDate: '2008-03-05', timeZone: 'UTC', status: 403 },
  { now: '2026-03-04T15:00Z', birthDate: '2008-03-05', timeZone: 'Pacific/Auckland', status: 200 },
  { now: '2026-02-28T23:59Z', birthDate: '2008-02-29', timeZone: 'UTC', status: 403 },
  { now: '2026-03-01T00:00Z', birthDate: '2008-02-29', timeZone: 'UTC', status: 200 },
])(
  'born $birthDate, at $now in $timeZone, gets $status',
  async ({ now, birthDate, timeZone, status }, { server }) => {
    await server.setTime(now);
    const ana = await signIn(server, EMAIL);

    expect((await submitBirthDate(ana, birthDate, timeZone)).status).toBe(status);
  },
);

test("a minor's birth date is not kept, and a second try is rejected", async ({ server }) => {
  const ana = await signIn(server, EMAIL);
  await submitBirthDate(ana, '2009-01-01');

  const secondTry = await submitBirthDate(ana, '1990-01-01');

  expect(secondTry.body.error.code).toBe('under_age');
  expect((await ana.request('GET', '/me')).body).toMatchObject({
    status: 'blocked',
    birthDate: null,
  });
});

test('an impossible or future date blocks nobody', async ({ server }) => {
  const ana = await signIn(server, EMAIL);

  expect((await submitBirthDate(ana, '1990-02-31')).body.error.message).toBe(
    'birthDate: Invalid ISO date',
  );
  expect((await submitBirthDate(ana, '2090-01-01')).body.error.message).toBe(
    'birthDate: Expected a date up to 2026-03-04',
  );
  expect((await submitBirthDate(ana, '1990-01-01')).status).toBe(200);
});

test('a confirmed birth date can be repeated but not changed', async ({ server }) => {
  const ana = await signIn(server, EMAIL);
  await submitBirthDate(ana, '1990-01-01');

  expect((await submitBirthDate(ana, '1990-01-01')).status).toBe(200);
  expect((await submitBirthDate(ana, '1991-01-01')).status).toBe(409);
});

test('the app opens only after the age gate and then the disclaimer', async ({ server }) => {
  const ana = await signIn(server, EMAIL);
  const acceptDisclaimer = () => ana.request('POST', '/me/consent', { accepted: true });

  expect((await acceptDisclaimer()).body.error.code).toBe('birth_date_required');
  expect((await ana.request('GET', '/groups')).body.error.code).toBe('birth_date_required');
  await submitBirthDate(ana, '1990-01-01');
  expect((await ana.request('GET', '/groups')).body.error.code).toBe('consent_required');
  await acceptDisclaimer();
  expect((await ana.request('GET', '/groups')).status).toBe(200);
});
