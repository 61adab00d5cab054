import type { Language } from '@wayfellow/core/languages';
import { catalog as englishCatalog } from './en/index';

export type Catalog = typeof englishCatalog;

const catalogs: Partial<Record<Language, Catalog>> = {};

/** A copy of `source` with each text that `translation` has at the same path. */
export function mergeTranslation(source: unknown, translation: unknown): unknown {
  if (typeof source !== 'object' || source === null) return translation ?? source;
  const children = (translation ?? {}) as Record<string, unknown>;
  if (Array.isArray(source))
    return source.map((item, index) => mergeTranslation(item, children[index]));
  return Object.fromEntries(
    Object.entries(source).map(([key, value]) => [key, mergeTranslation(value, children[key])]),
  );
}

/** A text that the language lacks is in English. */
export async function loadCatalog(language: Language): Promise<Catalog> {
  // esbuild bundles every file that matches the path.
  catalogs[language] ??= mergeTranslation(
    englishCatalog,
    (await import(`./${language}/index.ts`)).catalog,
  ) as Catalog;
  return catalogs[language];
}

/** Replaces each `{{name}}` in `text`. */
export function fillPlaceholders(
  text: string,
  values: Record<string, unknown>,
  formatValue: (value: unknown) => string = String,
): string {
  return text.replace(/\{\{(\w+)\}\}/g, (_match, name: string) => formatValue(values[name]));
}
