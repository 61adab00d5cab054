import { expect, test } from 'vitest';
import { privacyNotice } from '../en/privacy';

function renderMarkdown({ title, lead, labels, categories, sections }: typeof privacyNotice) {
  const blocks = [
    '<!-- Generated from server/src/locales/en/privacy.ts by `npm run docs:privacy`. -->',
    `# ${title}`,
    'This is the notice that members read at `/privacy`.',
    lead,
    ...categories.flatMap((category) => [
      `## ${category.title}`,
      (['stored', 'seenBy', 'kept'] as const)
        .map((field) => `- **${labels[field]}:** ${category[field]}`)
        .join('\n'),
    ]),
    ...sections.flatMap((section) => [`## ${section.title}`, ...section.paragraphs]),
  ];
  return `${blocks.join('\n\n')}\n`;
}

test('docs/privacy.md is the current privacy notice', async () => {
  await expect(renderMarkdown(privacyNotice)).toMatchFileSnapshot('../../../../docs/privacy.md');
});
