import { z } from 'zod';
import { dateSchema } from './contracts/common';
import type { IsoDate } from './dates';
import { createIssue, type ErrorParams, type ErrorReason } from './errors';

export type BirthDateFields = Record<'day' | 'month' | 'year', string>;

function createFieldSchema(pattern: RegExp, reason: ErrorReason): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => pattern.test(text),
      createIssue(`Expected a match for ${pattern}`, { reason }),
    )
    .overwrite((digits) => digits.padStart(2, '0'));
}

const fieldsSchema = z.object({
  day: createFieldSchema(/^(0?[1-9]|[12]\d|3[01])$/, 'day_format'),
  month: createFieldSchema(/^(0?[1-9]|1[0-2])$/, 'month_format'),
  year: createFieldSchema(/^(19|20|21)\d\d$/, 'year_format'),
});

/** An issue with the date as a whole has the path `birthDate`. */
export function createBirthDateSchema(
  today: IsoDate,
): z.ZodType<{ birthDate: IsoDate }, BirthDateFields> {
  return fieldsSchema.transform(({ day, month, year }, context) => {
    const birthDate = `${year}-${month}-${day}`;
    function addIssue(message: string, params: ErrorParams): void {
      context.addIssue({ code: 'custom', path: ['birthDate'], message, params });
    }
    if (!dateSchema.safeParse(birthDate).success) {
      addIssue('Expected an existing date', { reason: 'date_nonexistent', day, month, year });
    } else if (birthDate > today) {
      addIssue(`Expected a date up to ${today}`, { reason: 'date_in_future' });
    }
    return { birthDate };
  });
}
