import { expect, test } from 'vitest';
import { inviteCodeSchema, parseInviteCode } from '../inviteCode';

test.each([
  'ABCD2345',
  ' abcd2345\n',
  'abcd 2345',
  'Join WEEKENDS with ABCD2345',
  'hey use abcd2345 to join',
  'ABCD-2345',
  'abcd – 2345',
  'a b c d 2 3 4 5',
  'https://walk.example.com/invite/ABCD2345',
  'https://walk.example.com/invite/abcd2345/?utm_source=chat',
  'wayfellow://invite/ABCD2345',
  'Join TREKKERS on Wayfellow: https://walk.example.com/invite/ABCD2345\nOr enter the code ABCD2345 in the app.',
  'Join TREKKERS! The code is abcd-2345.',
  'hey, use ABCD2345 when you have a minute',
])('parseInviteCode finds the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('ABCD2345');
});

test.each(['', 'ABCD234', 'ABCD23456', 'ABCD2340', 'see you saturday', '/invite/ABCD23456'])(
  'parseInviteCode finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeUndefined();
  },
);

test('the form names the format of a code', () => {
  expect(inviteCodeSchema.safeParse('ABC').error?.issues).toMatchObject([
    { params: { reason: 'invite_format' } },
  ]);
});

test.each(['ABCD2345', 'ABCDEFGH'])('the words after "code" are not taken for %s', (code) => {
  expect(parseInviteCode(`Use this code when they ask: ${code}`)).toBe(code);
});
