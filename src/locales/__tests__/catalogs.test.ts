import { displayNameSchema } from '@wayfellow/core/contracts/accounts';
import { LANGUAGES } from '@wayfellow/core/languages';
import { listWaypoints, TRAIL_KEYS } from '@wayfellow/core/motivation/trailCatalog';
import { describe, expect, test } from 'vitest';
import { PURPOSES } from '../../../plugins/permissions';
import { compareCatalogs, flattenStrings } from '../../../test/support/compareCatalogs';
import type { Catalog } from '../catalog';
import { catalog as englishCatalog, english } from '../en/index';

/** Their text is about the member's own activity. */
const OWN_ACTIVITY_NAMESPACES = ['challenges', 'goals', 'health', 'notices', 'progress'];
/** Not the placeholder `{{steps}}`. */
const STEP_WORD_PATTERN = /\bsteps?\b(?!\}\})/i;

async function loadCatalog(language: string): Promise<Catalog> {
  return (await import(`../${language}/index.ts`)).catalog;
}

describe.each(LANGUAGES)('the %s catalogue', (language) => {
  test('has the keys, placeholders and plural forms of English', async () => {
    const { strings } = await loadCatalog(language);

    expect(compareCatalogs(english, strings, language)).toEqual([]);
  });

  test('names a deleted member with a reserved name', async () => {
    const { strings } = await loadCatalog(language);
    const name = new Map(flattenStrings(strings)).get('common.deletedMember');

    expect(displayNameSchema.safeParse(name).error?.issues).toMatchObject([
      { params: { reason: 'name_reserved' } },
    ]);
  });

  test('has the push wording of English', async () => {
    const { pushWording } = await loadCatalog(language);

    expect(compareCatalogs(englishCatalog.pushWording, pushWording, language)).toEqual([]);
  });
});

test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'the %s permission prompts have the keys of English',
  async (language) => {
    const { default: purposes } = await import(`../${language}/purposes.json`);

    expect(compareCatalogs(PURPOSES, purposes, language)).toEqual([]);
  },
);

test('push wording overrides existing keys and keeps their placeholders', () => {
  const problems = compareCatalogs(english, englishCatalog.pushWording, 'en');

  expect(problems.filter((problem) => !problem.endsWith('is missing'))).toEqual([]);
});

test("every text about the member's own steps has push wording", () => {
  const texts = new Map([
    ...flattenStrings(english),
    ...flattenStrings(englishCatalog.pushWording),
  ]);

  const stepTexts = [...texts].filter(
    ([path, text]) =>
      OWN_ACTIVITY_NAMESPACES.includes(path.split('.')[0]!) && STEP_WORD_PATTERN.test(text),
  );

  expect(stepTexts).toEqual([]);
});

test('every translated waypoint is on a trail', () => {
  const names = TRAIL_KEYS.flatMap(listWaypoints).map(({ name }) => name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(english.waypoints)));
});
