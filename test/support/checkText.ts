import { expect, type Page } from '@playwright/test';
import { listWaypoints, TRAIL_KEYS } from '@wayfellow/core/motivation/trailCatalog';
import { english } from '@/locales/en/index';
import { PSEUDO_LOCALE, toPseudoCatalog } from '../../dev/pseudoLocale';
import { emulateFontScaling, listClippedTexts, listTexts, measureOverflow } from './pageText';

const NARROW_VIEWPORT = { width: 320, height: 700 };
const RELAYOUT_DELAY_MS = 300;
const FONT_SCALE = Number(process.env.FONT_SCALE ?? 1);

const PLACE_NAMES = TRAIL_KEYS.flatMap(listWaypoints)
  .map(({ name }) => name)
  .filter((name) => !(name in english.waypoints));
/** Text that no catalogue holds. Tests write what members type in Greek. */
const EXTERNAL_TEXT_PATTERN = new RegExp(
  [
    /\S+@\S+|https?:\S+|\b[A-Z\d]{4}[ -]?[A-Z\d]{4}\b/.source,
    /\b(Mon|Tues?|Wed(nes)?|Thu(rs)?|Fri|Sat(ur)?|Sun)(day)?\b|\b[AP]M\b/.source,
    /\b(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)(r?uary|ch|il|e|y|ust|t?ember|ober)?\b/
      .source,
    ...PLACE_NAMES,
  ].join('|'),
  'g',
);

/** The text that the app shows in a browser with `locale`. */
export async function loadStrings(locale: string) {
  const { catalog } = await import(`../../src/locales/${locale.split('-')[0]}/index.ts`);
  return (locale === PSEUDO_LOCALE ? toPseudoCatalog(catalog) : catalog).strings as typeof english;
}

async function resizePage(page: Page, viewport: typeof NARROW_VIEWPORT) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(RELAYOUT_DELAY_MS);
  await page.evaluate(emulateFontScaling, FONT_SCALE);
}

/**
 * Fails on text that is clipped at 320 points and, in the pseudo-language, on untranslated text.
 * FONT_SCALE enlarges the text, and SCREENSHOTS=1 saves build/screens/LOCALE/NAME.png.
 */
export async function checkText(page: Page, name: string) {
  await resizePage(page, NARROW_VIEWPORT);
  const overflowHeight = await page.evaluate(measureOverflow);
  if (overflowHeight > 0)
    await resizePage(page, { ...NARROW_VIEWPORT, height: NARROW_VIEWPORT.height + overflowHeight });
  const locale = await page.evaluate(() => navigator.language);
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `build/screens/${locale}/${name}.png` });

  // What a member typed may be truncated.
  const clippedTexts = (await page.evaluate(listClippedTexts)).filter((text) =>
    /\p{Script=Latin}|\d/u.test(text),
  );
  expect.soft(clippedTexts, `clipped text in ${name}`).toEqual([]);
  if (locale !== PSEUDO_LOCALE) return;
  const untranslatedTexts = (await page.evaluate(listTexts)).filter((text) =>
    /[a-z]{2}/i.test(text.replace(EXTERNAL_TEXT_PATTERN, '')),
  );
  expect.soft(untranslatedTexts, `untranslated text in ${name}`).toEqual([]);
}
