import type { Catalog } from '@/locales/catalog';

/** A browser with this language, Android's tag for pseudo-English, gets the pseudo catalogue. */
export const PSEUDO_LOCALE = 'en-XA';

const PLAIN_LETTERS = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED_LETTERS = 'áƀçðéƒĝĥíĵķļɱñóþǫŕšţúṽŵẋýžÁƁÇÐÉƑĜĤÍĴĶĻṀÑÓÞǪŔŠŢÚṼŴẊÝŽ';
const PLACEHOLDER_OR_LETTER_PATTERN = /\{\{\w+\}\}|[a-z]/gi;

/** Accents every letter and doubles the vowels, which makes the text about 30% longer. */
function toPseudoText(text: string): string {
  return text.replace(PLACEHOLDER_OR_LETTER_PATTERN, (match) => {
    if (match.length > 1) return match;
    const letter = ACCENTED_LETTERS.charAt(PLAIN_LETTERS.indexOf(match));
    return 'aeiou'.includes(match) ? letter.repeat(2) : letter;
  });
}

/** No plain letter is left, so one on a screen did not come from the catalogue. */
export function toPseudoCatalog(catalog: Catalog): Catalog {
  return JSON.parse(JSON.stringify(catalog), (_key, value: unknown) =>
    typeof value === 'string' ? toPseudoText(value) : value,
  );
}
