import { LANGUAGES } from '@wayfellow/core/languages';
import { expect, test } from 'vitest';
import { compareCatalogs } from '../../../../test/support/compareCatalogs';
import { mergeTranslation } from '../catalog';
import { catalog as englishCatalog } from '../en/index';

test.each(LANGUAGES)(
  'the %s catalogue has the keys and placeholders of English',
  async (language) => {
    const { catalog } = await import(`../${language}/index.ts`);

    expect(compareCatalogs(englishCatalog, catalog, language)).toEqual([]);
  },
);

test('a text that a translation lacks falls back to English', () => {
  const source = { title: 'Rules', items: ['Be kind', 'No spam'], footer: { link: 'Contact' } };

  expect(mergeTranslation(source, { title: 'Regeln', items: ['Sei freundlich'] })).toEqual({
    title: 'Regeln',
    items: ['Sei freundlich', 'No spam'],
    footer: { link: 'Contact' },
  });
});
