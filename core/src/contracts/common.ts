import { z } from 'zod';
import { createIssue } from '../errors';

// Lower case, so that comparing an id in code agrees with comparing it in PostgreSQL.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

function hasSupportedYear(isoValue: string): boolean {
  return isoValue >= '1900' && isoValue < '2200';
}

const YEAR_RANGE_MESSAGE = 'Expected a year from 1900 to 2199';

export const dateSchema = z.iso.date({ abort: true }).refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

// With the u flag, the surrogate range matches unpaired surrogates only.
const UNPAIRED_SURROGATE = /[\uD800-\uDFFF]/u;

function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

export type TextSubject =
  | 'seasonName'
  | 'prize'
  | 'teamName'
  | 'displayName'
  | 'groupName'
  | 'message'
  | 'post'
  | 'note'
  | 'deviceSource'
  | 'suspensionReason';

/** Trimmed free text whose length is counted in code points. */
export function createTextSchema(
  subject: TextSubject,
  minLength: number,
  maxLength: number,
  normalize = (text: string): string => text,
): z.ZodString {
  const tooShortIssue =
    minLength === 1
      ? createIssue('Expected non-empty text', { reason: 'text_empty', subject })
      : createIssue(`Expected at least ${minLength} characters`, {
          reason: 'text_too_short',
          subject,
          minLength,
        });
  return z
    .string()
    .overwrite(normalize)
    .trim()
    .refine(
      isStorableText,
      createIssue('Expected no NUL character or unpaired surrogate', {
        reason: 'text_unstorable',
        subject,
      }),
    )
    .refine((text) => countCodePoints(text) >= minLength, tooShortIssue)
    .refine(
      (text) => countCodePoints(text) <= maxLength,
      createIssue(`Expected at most ${maxLength} characters`, {
        reason: 'text_too_long',
        subject,
        maxLength,
      }),
    );
}

// Zero-width spaces, blank fillers and direction overrides. Joiners stay: some scripts need them.
const INVISIBLE_CHARACTERS = /[\u200B\u202A-\u202E\u2060\u2066-\u2069\u3164]/g;

/** Like `createTextSchema`, for one visible line. */
export function createNameSchema(
  subject: TextSubject,
  minLength: number,
  maxLength: number,
): z.ZodString {
  const toSingleLine = (text: string): string =>
    text.replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ');
  return createTextSchema(subject, minLength, maxLength, toSingleLine);
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    params: z.record(z.string(), z.union([z.string(), z.number()]).optional()).default({}),
    /** Technical English. */
    message: z.string(),
    /** Messages by field path, on validation errors. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
