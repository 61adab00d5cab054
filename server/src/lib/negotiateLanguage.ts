import { selectLanguage, type Language } from '@wayfellow/core/languages';

/** The supported language that an `Accept-Language` header weights highest. */
export function negotiateLanguage(acceptLanguage = ''): Language {
  const ranges = acceptLanguage.split(',').map((range) => {
    const [tag = '', parameter = 'q=1'] = range.split(';').map((part) => part.trim());
    return { tag, weight: Number(parameter.slice('q='.length)) };
  });
  return selectLanguage(
    ranges
      .filter(({ weight }) => weight > 0)
      .sort((first, second) => second.weight - first.weight)
      .map(({ tag }) => tag),
  );
}
