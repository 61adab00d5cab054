import i18next, { t } from 'i18next';
import { expect, test } from 'vitest';
import { activateLocale } from '../setUpTranslations';

test('a key that a catalogue lacks falls back to English', () => {
  const catalog = { strings: { common: { you: 'Du' } }, pushWording: {} };

  activateLocale({ language: 'de', formatTag: 'de' }, catalog);

  expect([t('you'), t('loading')]).toEqual(['Du', 'Loading']);
});

test('a language that has not been activated is not loaded', () => {
  expect(i18next.hasResourceBundle('es', 'common')).toBe(false);
});
