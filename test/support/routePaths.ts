import { readdirSync } from 'node:fs';

/** The path of every route file, with its parameters in brackets. */
export function listRoutePaths() {
  return readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.tsx') && !name.includes('_layout'))
    .map((name) => `/${name}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}
