import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { socketEventSchemas } from '@wayfellow/core/contracts/socket';
import { BADGE_KEYS } from '@wayfellow/core/motivation/badges';
import { expect, test } from 'vitest';
import { ALL_ROUTES } from '../../../test/support/allRoutes';
import { buildExample } from '../../../test/support/buildExample';
import { parseResponse } from '../parseResponse';

const UNKNOWN_VALUE = 'added_in_a_later_version';
const SCHEMAS = [
  ...ALL_ROUTES.filter((route) => route.response).map(
    (route) => [`${route.method} ${route.path}`, route.response!] as const,
  ),
  ...Object.entries(socketEventSchemas),
];

const ENUM_CASES = SCHEMAS.flatMap(([name, schema]) =>
  buildExample(schema).enumPaths.map((path) => {
    const { value: body } = buildExample(schema);
    path.slice(0, -1).reduce((parent, key) => parent[key], body)[path.at(-1)!] = UNKNOWN_VALUE;
    return { name: `${name} ${path.join('.')}`, schema, body };
  }),
);

/** These responses are about one item, and cannot be shown without the value. */
const UNSUPPORTED_CASE_PATTERN = new RegExp(
  [
    '(challenges|receipts/:date) (daily|weekly)\\.(period|metric)$',
    'pin message\\.kind$',
    'targets \\S+\\.metric$',
    '^(GET /evidence/:id|verdict.ready) (source|verdict)$',
    '^(POST \\S+/seasons |\\S+ \\S+/standings season\\.)type$',
    '(messages?|reaction)\\S* kind$',
    'trail\\.trailKey$',
    '/me/export(/:id)? status$',
  ].join('|'),
);

test.each(ENUM_CASES.filter(({ name }) => !UNSUPPORTED_CASE_PATTERN.test(name)))(
  'an unknown value in $name is skipped or replaced',
  ({ schema, body }) => {
    expect(JSON.stringify(parseResponse(schema, body))).not.toContain(UNKNOWN_VALUE);
  },
);

test.each(ENUM_CASES.filter(({ name }) => UNSUPPORTED_CASE_PATTERN.test(name)))(
  'an unknown value in $name asks for an update',
  ({ schema, body }) => {
    expect(() => parseResponse(schema, body)).toThrow(
      expect.objectContaining({ code: 'unsupported_response' }),
    );
  },
);

test('only the unknown item of a list is skipped', () => {
  const [first, second] = BADGE_KEYS.map((key) => ({ key, value: 1, target: 2, isEarned: false }));
  const badges = [first, { ...first, key: UNKNOWN_VALUE }, second];

  expect(parseResponse(motivationRoutes.listBadges.response, { badges })).toEqual({
    badges: [first, second],
  });
});

test('a group stays listed with an unknown role', () => {
  const { response } = groupRoutes.listGroups;
  const groups = [{ ...buildExample(response).value.groups[0], role: UNKNOWN_VALUE }];

  expect(parseResponse(response, { groups }).groups).toMatchObject([{ role: 'member' }]);
});
