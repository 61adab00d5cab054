import { z } from 'zod';

// Lower case, so that comparing an id in code agrees with comparing it in PostgreSQL.
export const idSchema = z.uuid('That is not a valid id.').toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

function hasSupportedYear(isoValue: string): boolean {
  return isoValue >= '1900' && isoValue < '2200';
}

const YEAR_RANGE_MESSAGE = 'Use a year from 1900 to 2199.';

export const dateSchema = z.iso
  .date({ error: 'That date does not exist.', abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true, error: 'That is not a valid time.', abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

// With the u flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

/** Trimmed free text whose length is counted in code points. `label` starts each message. */
export function createTextSchema(
  label: string,
  minLength: number,
  maxLength: number,
  normalize = (text: string): string => text,
): z.ZodString {
  const tooShortMessage =
    minLength === 1
      ? `${label} can't be empty.`
      : `${label} needs at least ${minLength} characters.`;
  return z
    .string(`${label} is missing.`)
    .overwrite(normalize)
    .trim()
    .refine(isStorableText, `${label} contains a character that can't be saved.`)
    .refine((text) => countCodePoints(text) >= minLength, tooShortMessage)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      `${label} can have at most ${maxLength} characters.`,
    );
}

// Zero-width spaces, blank fillers and direction overrides. Joiners stay: some scripts need them.
const INVISIBLE_CHARACTERS = /[\u200B\u202A-\u202E\u2060\u2066-\u2069\u3164]/g;

/** Like `createTextSchema`, for one visible line. */
export function createNameSchema(label: string, minLength: number, maxLength: number): z.ZodString {
  const toSingleLine = (text: string): string =>
    text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ');
  return createTextSchema(label, minLength, maxLength, toSingleLine);
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages by field path, on validation errors. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
