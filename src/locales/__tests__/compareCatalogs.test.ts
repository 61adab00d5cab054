import { expect, test } from 'vitest';
import { compareCatalogs } from '../../../test/support/compareCatalogs';

const PLURAL = { days_one: '{{count}} day', days_other: '{{count}} days' };

test.each([
  ['menu.save is missing', { menu: { save: 'Save' } }, {}],
  ['save is not in English', {}, { save: 'Speichern' }],
  ['guide.1 is missing', { guide: ['Open', 'Allow'] }, { guide: ['Öffnen'] }],
  ['hello has [{{nme}}] in place of [{{name}}]', { hello: '{{name}}' }, { hello: '{{nme}}' }],
  ['link has [] in place of [</a> <a>]', { link: '<a>Rules</a>' }, { link: 'Regeln' }],
  ['days lacks _one', PLURAL, { days_other: '{{count}} Tage' }],
  ['days has the extra form _few', PLURAL, { ...PLURAL, days_few: '{{count}} Tage' }],
  ['days lacks _zero', { ...PLURAL, days_zero: 'None' }, PLURAL],
  ['day has plural forms but no count', { day: 'Day' }, { day_one: 'Tag', day_other: 'Tage' }],
])('reports "%s"', (problem, source, translation) => {
  expect(compareCatalogs(source, translation, 'de')).toEqual([problem]);
});

test('a translation may inflect a count that English does not', () => {
  expect(compareCatalogs({ days: '{{count}}-day' }, PLURAL, 'de')).toEqual([]);
});
