import { readFileSync } from 'node:fs';

export function readKitFile(path: string) {
  return readFileSync(new URL(`../${path}`, import.meta.url), 'utf8').trim();
}

/** The first column of the table under `heading`, sorted and without backticks. */
export function readTableKeys(path: string, heading: string) {
  const sections = readKitFile(path).split('\n## ');
  const section = sections.find((text) => text.startsWith(`${heading}\n`));
  if (!section) throw new Error(`${path} has no heading "${heading}"`);
  const rows = section.split('\n').filter((line) => line.startsWith('|'));
  return rows
    .slice(2)
    .map((row) => row.split('|')[1]!.replaceAll('`', '').trim())
    .sort();
}
