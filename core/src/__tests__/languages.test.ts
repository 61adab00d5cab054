import { expect, test } from 'vitest';
import { selectLanguage } from '../languages';

test.each([
  [['de-AT'], 'de'],
  [['ES-419', 'de'], 'es'],
  [['ca-ES', 'es-ES'], 'es'],
  [['fr-FR'], 'en'],
  [[], 'en'],
])('%j selects %s', (languageTags, language) => {
  expect(selectLanguage(languageTags)).toBe(language);
});
