interface Strings {
  readonly [key: string]: string | readonly string[] | Strings;
}

/** One language's text, by namespace. `__tests__/catalogs.test.ts` compares it with English. */
export interface Catalog {
  strings: Record<string, Strings>;
  /** Overrides `strings` for a member who counts wheelchair pushes. */
  pushWording: Record<string, Strings>;
}
