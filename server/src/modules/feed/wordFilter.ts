import type { Language } from '@wayfellow/core/languages';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type MatchPayload,
} from 'obscenity';
import { WORD_LISTS } from './wordLists';

/** Terms of the dataset that have an ordinary meaning for adults who talk about health and walks. */
const ORDINARY_TERMS = new Set(['anus', 'hooker', 'penis', 'scat', 'semen', 'sex', 'vagina']);

const ORDINARY_PHRASES = [
  ...['blue', 'coal', 'great', 'marsh', 'tailed', 'willow'].flatMap((species) => [
    `${species} tit`,
    `${species} tits`,
  ]),
  'booby',
  'chink in',
  'chink of',
  'cocker',
  'cocky',
  'cum laude',
  'cumin',
  'pricked',
  'pussy cat',
  'pussy willow',
];

/** Names of people and places when they are capitalised like this. */
const PROPER_NAMES = new Set([
  'Cumming',
  'Cummings',
  'Dick',
  'Dicks',
  'Dicky',
  'Dyke',
  'Dykes',
  'Kike',
  'Negro',
]);

const OFFENSIVE_PREFIX = /^(bull|cluster|dip|dumb|gob|horse|jack|mother)?$/i;
const OFFENSIVE_SUFFIX = /^(bag|e|face|head|hole|ion|sucker|wit|[gmt]?(ed|er|in|ing|ot|y))?s?$/i;
/** A figure or a road number, such as 455 or A55, which the matcher would read as leetspeak. */
const NUMBER_PATTERN = /^\p{L}?\d+\p{L}{0,2}$/u;

function createWordPattern(words: string[]): RegExp {
  return new RegExp(`^(${words.join('|')})$`, 'iu');
}

const wordLists = Object.values(WORD_LISTS);
const offensivePattern = createWordPattern(wordLists.flatMap(({ offensive }) => offensive));
const ordinaryPattern = createWordPattern(wordLists.flatMap(({ ordinary }) => ordinary));
const homographPatterns = new Map(
  Object.entries(WORD_LISTS).map(([language, { homographs }]) => [
    language,
    createWordPattern(homographs),
  ]),
);

const dataset = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => ORDINARY_TERMS.has(metadata?.originalWord ?? ''));
const { blacklistedTerms, whitelistedTerms = [] } = dataset.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ORDINARY_PHRASES],
});

/** The matcher also finds terms inside longer words, such as "Annalise" and "cockpit". */
function isOffensiveWord(
  text: string,
  { startIndex, endIndex }: MatchPayload,
  language: Language,
): boolean {
  const prefix =
    text
      .slice(0, startIndex)
      .split(/[^\p{L}\p{N}]/u)
      .at(-1) ?? '';
  const [suffix = ''] = text.slice(endIndex + 1).split(/[^\p{L}\p{N}]/u, 1);
  const word = prefix + text.slice(startIndex, endIndex + 1) + suffix;
  if (PROPER_NAMES.has(word) || NUMBER_PATTERN.test(word)) return false;
  if (ordinaryPattern.test(word) || homographPatterns.get(language)?.test(word)) return false;
  return OFFENSIVE_PREFIX.test(prefix) && OFFENSIVE_SUFFIX.test(suffix);
}

/** `language` is that of the sender's app. `text` can be in any language. */
export function isOffensive(text: string, language: Language): boolean {
  const composedText = text.normalize('NFC');
  return (
    composedText.split(/\P{L}+/u).some((word) => offensivePattern.test(word)) ||
    matcher
      .getAllMatches(composedText)
      .some((match) => isOffensiveWord(composedText, match, language))
  );
}
