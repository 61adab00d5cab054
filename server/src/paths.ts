import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these paths hold for the source and for the bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const VIEWS_DIRECTORY = fileURLToPath(new URL('../views', import.meta.url));
