import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({
  ruleFilter: ({ ruleId }) => /^(wayfellow\/|no-restricted-)/.test(ruleId),
});

async function listMessages(filePath: string, code: string) {
  const [result] = await eslint.lintText(code, { filePath });
  return result!.messages.map(({ message }) => message);
}

test.each([
  ['server/src/modules/groups/example.ts', '../scores', 'Upward import'],
  ['server/src/modules/feed/example.ts', '../../workflows/joinGroup', 'Upward import'],
  ['server/src/db/example.ts', '../modules/accounts', 'Upward import'],
  ['server/src/modules/feed/example.ts', '../scores', 'Sideways import'],
  ['server/src/workflows/example.ts', '../modules/weight/records', 'Deep import'],
  ['server/src/modules/seasons/example.ts', '../../db/schema/weight', 'Only the weight module'],
  ['server/src/modules/unlisted/example.ts', '../groups', 'is in no layer'],
  ['src/features/feed/example.ts', '@/features/safety/BlockSheet', 'Sideways import'],
  ['src/features/feed/overlays/example.ts', '../../safety/BlockSheet', 'Sideways import'],
  ['src/features/feed/example.ts', '@/screens/GroupScreen', 'Upward import'],
  ['src/components/example.ts', '@/features/feed/FeedTab', 'Upward import'],
  ['src/client/example.ts', '@/hooks/useNow', 'Upward import'],
  ['src/client/example.ts', 'react', 'without React'],
  ['src/queries/example.ts', '@tanstack/react-query', 'without React'],
])('%s cannot import %s', async (filePath, specifier, expectedMessage) => {
  expect(await listMessages(filePath, `import { value } from '${specifier}';`)).toEqual([
    expect.stringContaining(expectedMessage),
  ]);
});

test.each([
  ['server/src/modules/scores/example.ts', '../groups'],
  ['server/src/modules/weight/example.ts', '../../db/schema/weight'],
  ['src/features/feed/overlays/example.ts', '../feedRows'],
  ['src/screens/example.ts', '@/features/feed/FeedTab'],
])('%s can import %s', async (filePath, specifier) => {
  expect(await listMessages(filePath, `import { value } from '${specifier}';`)).toEqual([]);
});

test.each([
  [
    'server/src/modules/feed/example.ts',
    "context.events.publish('feed.changed', {});",
    'runTransaction',
  ],
  [
    'server/src/modules/feed/example.ts',
    "db.select().from(feeds).for('update');",
    'runTransaction',
  ],
  [
    'server/src/modules/seasons/example.ts',
    "import { exportOwnWeights } from '../weight';",
    'Only the export workflow',
  ],
  ['src/features/feed/example.ts', 'account.api.call(route);', 'src/queries'],
  ['src/screens/example.ts', 'const { api } = useAccount();', 'src/queries'],
])('%s cannot contain %s', async (filePath, code, expectedMessage) => {
  expect(await listMessages(filePath, code)).toContainEqual(
    expect.stringContaining(expectedMessage),
  );
});

test.each([
  'new Date(now).getHours();',
  'new Date(now).toLocaleTimeString();',
  'new Date(2026, 2, 4);',
  "new Intl.DateTimeFormat('en', { hour: 'numeric' });",
])("the app cannot use the process's time zone in %s", async (code) => {
  expect(await listMessages('src/screens/example.ts', code)).toEqual([
    expect.stringContaining('time zone'),
  ]);
});
