import { afterEach, expect, test, vi } from 'vitest';
import { setPushWording } from '@/locales/setUpTranslations';
import { activateTestLocale } from '../../../test/support/testLocalization';
import {
  formatDate,
  formatDistance,
  formatInputNumber,
  formatList,
  formatGroupSteps,
  formatOrdinal,
  formatOwnSteps,
  formatSteps,
  formatTimeAgo,
  formatWaypoint,
} from '../format';

// Before the imports, remove what Hermes lacks.
vi.hoisted(() => {
  for (const name of ['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Locale', 'DisplayNames'])
    Reflect.deleteProperty(Intl, name);
});

afterEach(() => setPushWording(false));

test.each([
  ['en-GB', ['1 step', '12,345 steps', '0 steps']],
  ['es-ES', ['1 paso', '12.345 pasos', '0 pasos']],
  ['de-DE', ['1 Schritt', '12.345 Schritte', '0 Schritte']],
] as const)('%s inflects a count', (tag, expected) => {
  activateTestLocale(tag);

  expect([1, 12_345, 0].map(formatSteps)).toEqual(expected);
});

test.each([
  ['en-GB', ['1 push', '20 pushes', '20 steps']],
  ['es-ES', ['1 impulso', '20 impulsos', '20 pasos']],
  ['de-DE', ['1 Schub', '20 Schübe', '20 Schritte']],
] as const)("%s words only the member's own steps as pushes", (tag, expected) => {
  setPushWording(true);
  activateTestLocale(tag);

  expect([formatOwnSteps(1), formatOwnSteps(20), formatSteps(20)]).toEqual(expected);
});

test.each([
  ['en-GB', false, '20 steps'],
  ['en-GB', true, '20 steps and pushes'],
  ['es-ES', true, '20 pasos e impulsos'],
  ['de-DE', true, '20 Schritte und Schübe'],
] as const)("%s with push wording %s formats a group's total as %s", (tag, isEnabled, expected) => {
  setPushWording(isEnabled);
  activateTestLocale(tag);

  expect(formatGroupSteps(20)).toBe(expected);
});

test.each([
  ['en-GB', ['1st', '2nd', '3rd', '11th', '22nd']],
  ['es-ES', ['1.º', '2.º', '3.º', '11.º', '22.º']],
  ['de-DE', ['1.', '2.', '3.', '11.', '22.']],
] as const)('%s has its ordinals', (tag, expected) => {
  activateTestLocale(tag);

  expect([1, 2, 3, 11, 22].map(formatOrdinal)).toEqual(expected);
});

test.each([
  ['en-GB', [], ''],
  ['en-GB', ['Ana'], 'Ana'],
  ['en-GB', ['Ana', 'Ben', 'Cleo'], 'Ana, Ben and Cleo'],
  ['de-DE', ['Ana', 'Ida'], 'Ana und Ida'],
  ['es-ES', ['Ana', 'Ben'], 'Ana y Ben'],
  ['es-ES', ['Ana', 'Inés', 'Hilda'], 'Ana, Inés e Hilda'],
] as const)('%s lists %j', (tag, items, expected) => {
  activateTestLocale(tag);

  expect(formatList(items)).toBe(expected);
});

test.each([
  ['en-US', 'January 28, 2027'],
  ['en-GB', '28 January 2027'],
  ['es-MX', '28 de enero de 2027'],
  ['de-AT', '28. Jänner 2027'],
] as const)('%s has its dates', (tag, expected) => {
  activateTestLocale(tag);

  expect(formatDate('2027-01-28', 'withYear')).toBe(expected);
});

test.each([
  ['es-ES', '4,5\u00A0km'],
  ['es-MX', '4.5\u00A0km'],
] as const)('the region of %s sets the decimal mark', (tag, expected) => {
  activateTestLocale(tag);

  expect(formatDistance(4500, 'km')).toBe(expected);
});

test('a number for a text field has no digit grouping', () => {
  activateTestLocale('de-DE');

  expect([formatInputNumber(10_000), formatInputNumber(81.4, 1)]).toEqual(['10000', '81,4']);
});

test('elapsed time is in the active language', () => {
  activateTestLocale('de-DE');

  expect(formatTimeAgo('2027-01-26T12:00:00Z', Date.parse('2027-01-28T12:00:00Z'))).toBe(
    'vor 2 Tagen',
  );
});

test('a waypoint keeps its name unless the language has its own', () => {
  activateTestLocale('es-ES');

  expect(['Canada', 'St Ives'].map(formatWaypoint)).toEqual(['Canadá', 'St Ives']);
});
