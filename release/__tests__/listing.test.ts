import { LANGUAGES } from '@wayfellow/core/languages';
import { describe, expect, test } from 'vitest';
import { english } from '@/locales/en';
import { readKitFile } from './readKit';

const CHARACTER_LIMITS = [
  { kit: 'app-store-kit', field: 'name', limit: 30 },
  { kit: 'app-store-kit', field: 'subtitle', limit: 30 },
  { kit: 'app-store-kit', field: 'promotional-text', limit: 170 },
  { kit: 'app-store-kit', field: 'description', limit: 4000 },
  { kit: 'play-store-kit', field: 'name', limit: 30 },
  { kit: 'play-store-kit', field: 'short-description', limit: 80 },
  { kit: 'play-store-kit', field: 'description', limit: 4000 },
];

describe.for(LANGUAGES)('the listing in %s', (language) => {
  function readField(kit: string, field: string) {
    return readKitFile(`${kit}/metadata/${language}/${field}.txt`);
  }

  test.for(CHARACTER_LIMITS)('$kit $field has 1 to $limit characters', ({ kit, field, limit }) => {
    const { length } = readField(kit, field);

    expect(length).toBeGreaterThan(0);
    expect(length).toBeLessThanOrEqual(limit);
  });

  test('the keywords have at most 100 bytes', () => {
    expect(Buffer.byteLength(readField('app-store-kit', 'keywords'))).toBeLessThanOrEqual(100);
  });

  test('each keyword has at least three letters', () => {
    expect(readField('app-store-kit', 'keywords')).toMatch(/^\p{L}{3,}(,\p{L}{3,})*$/u);
  });

  test("the App Store's description names Apple Health and no other platform", () => {
    const description = readField('app-store-kit', 'description');

    expect(description).toMatch(/Apple Health|Salud de Apple/);
    expect(description).not.toMatch(/Android|Google|Health Connect/);
  });

  test("Play's description names Health Connect and no other platform", () => {
    const description = readField('play-store-kit', 'description');

    expect(description).toContain('Health Connect');
    expect(description).not.toMatch(/Apple|iPhone/);
  });
});

describe.for([
  { kit: 'app-store-kit', byteLimit: 4000 },
  { kit: 'play-store-kit', byteLimit: 500 },
])('the review notes of $kit', ({ kit, byteLimit }) => {
  const notes = readKitFile(`${kit}/review-notes.txt`);

  test('fit with 40 characters in each placeholder', () => {
    const filledNotes = notes.replace(/\[[A-Z_]+\]/g, 'x'.repeat(40));

    expect(Buffer.byteLength(filledNotes)).toBeLessThanOrEqual(byteLimit);
  });

  test('quote only labels that the app has', () => {
    const catalogJson = JSON.stringify(english);

    expect(notes.match(/"[^"]+"/g)?.filter((label) => !catalogJson.includes(label))).toEqual([]);
  });
});
