const PLURAL_SUFFIX_PATTERN = /_(ordinal_)?(zero|one|two|few|many|other)$/;
const COUNT_PLACEHOLDER = '{{count}}';
/** Larger counts select no new form, except whole millions in some languages. */
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_item, count) => count);

/** A key's texts by plural suffix, which is empty for a text without forms. */
type Forms = Record<string, string>;

/** Every text under its dotted path. */
export function flattenStrings(strings: object, prefix = ''): [path: string, text: string][] {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function groupForms(strings: object) {
  const formsByKey: Record<string, Forms> = {};
  for (const [path, text] of flattenStrings(strings)) {
    const key = path.replace(PLURAL_SUFFIX_PATTERN, '');
    formsByKey[key] = { ...formsByKey[key], [path.slice(key.length)]: text };
  }
  return formsByKey;
}

/** Also lists markup, so that a link cannot be lost. */
function listPlaceholders(text: string) {
  return [...new Set(text.match(/\{\{.*?\}\}|<.*?>/g))].sort().join(' ');
}

function listFormProblems(source: Forms, translation: Forms, language: string) {
  const suffixes = Object.keys(translation);
  const isOrdinal = '_ordinal_other' in source;
  if (suffixes.join() === '' && ('' in source || isOrdinal)) return [];
  if (source['']?.includes(COUNT_PLACEHOLDER) === false) return ['has plural forms but no count'];

  const rules = new Intl.PluralRules(language, { type: isOrdinal ? 'ordinal' : 'cardinal' });
  const toSuffix = (category: string) => `${isOrdinal ? '_ordinal' : ''}_${category}`;
  const required = new Set(SAMPLE_COUNTS.map((count) => toSuffix(rules.select(count))));
  if ('_zero' in source) required.add('_zero');
  const allowed = [...required, ...rules.resolvedOptions().pluralCategories.map(toSuffix)];
  return [
    ...[...required]
      .filter((suffix) => !(suffix in translation))
      .map((suffix) => `lacks ${suffix}`),
    ...suffixes
      .filter((suffix) => suffix !== '' && !allowed.includes(suffix))
      .map((suffix) => `has the extra form ${suffix}`),
  ];
}

function listPlaceholderProblems(source: Forms, translation: Forms) {
  return Object.entries(translation).flatMap(([suffix, text]) => {
    const sourceText = source[suffix] ?? source[''] ?? source._other ?? source._ordinal_other!;
    const [expected, actual] = [listPlaceholders(sourceText), listPlaceholders(text)];
    return actual === expected ? [] : [`has [${actual}] in place of [${expected}]`];
  });
}

/** One line for each way in which `translation` does not fit the English `source`. */
export function compareCatalogs(source: object, translation: object, language: string) {
  const [sourceForms, translatedForms] = [groupForms(source), groupForms(translation)];
  return Object.keys({ ...sourceForms, ...translatedForms }).flatMap((key) => {
    const [expected, actual] = [sourceForms[key], translatedForms[key]];
    if (!actual) return [`${key} is missing`];
    if (!expected) return [`${key} is not in English`];
    return [
      ...listFormProblems(expected, actual, language),
      ...listPlaceholderProblems(expected, actual),
    ].map((problem) => `${key} ${problem}`);
  });
}
