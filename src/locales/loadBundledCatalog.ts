import type { Language } from '@wayfellow/core/languages';
import type { Catalog } from './catalog';

const catalogModules = require.context('.', true, /^\.\/\w+\/index\.ts$/);

/** Metro bundles every catalogue, and evaluates one when it is first loaded. */
export function loadBundledCatalog(language: Language): Catalog {
  return catalogModules<{ catalog: Catalog }>(`./${language}/index.ts`).catalog;
}
