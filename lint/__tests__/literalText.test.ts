import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint({ ruleFilter: ({ ruleId }) => ruleId === 'wayfellow/literal-text' });

async function listMessages(code: string, filePath = 'src/screens/Example.tsx') {
  const [result] = await eslint.lintText(code, { filePath });
  return result!.messages.map(({ message }) => message);
}

test.each([
  '<AppText>Save</AppText>',
  "<AppText>{isNew ? t('add') : 'Save'}</AppText>",
  "<>{isNew && 'Save'}</>",
  '<Button label="Save" />',
  '<View aria-label={`Save ${name}`} />',
  "<Sheet confirmLabel={'Save ' + name} />",
  "<Toggle options={[{ value: 'save', label: 'Save' }]} />",
  "showToast('Save')",
])('rejects %s', async (code) => {
  expect(await listMessages(code)).toEqual(['Move the literal text "Save" to src/locales.']);
});

test.each(['src/features/feed/Example.tsx', 'src/components/Example.tsx'])(
  'applies to %s',
  async (filePath) => {
    expect(await listMessages('<AppText>Save</AppText>', filePath)).toHaveLength(1);
  },
);

test.each([
  `<Button label={t('save')} variant="plain" />`,
  '<AppText>{first} · {second} 👋</AppText>',
  "<>{state === 'open' && <Icon />}</>",
])('accepts %s', async (code) => {
  expect(await listMessages(code)).toEqual([]);
});
