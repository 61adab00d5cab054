import { z } from 'zod';
import { dateSchema } from './contracts/common';
import type { IsoDate } from './dates';

export type BirthDateFields = Record<'day' | 'month' | 'year', string>;

const MONTH_FORMAT = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });

function createFieldSchema(pattern: RegExp, message: string): z.ZodString {
  return z
    .string()
    .trim()
    .regex(pattern, message)
    .overwrite((digits) => digits.padStart(2, '0'));
}

const fieldsSchema = z.object({
  day: createFieldSchema(/^(0?[1-9]|[12]\d|3[01])$/, 'Enter a day from 1 to 31.'),
  month: createFieldSchema(/^(0?[1-9]|1[0-2])$/, 'Enter a month from 1 to 12.'),
  year: createFieldSchema(/^(19|20|21)\d\d$/, 'Enter the full year, like 1990.'),
});

/** A problem with the date as a whole is reported on the path `birthDate`. */
export function createBirthDateSchema(
  today: IsoDate,
): z.ZodType<{ birthDate: IsoDate }, BirthDateFields> {
  return fieldsSchema.transform(({ day, month, year }, context) => {
    const birthDate = `${year}-${month}-${day}`;
    const issue = { code: 'custom' as const, path: ['birthDate'] };
    if (!dateSchema.safeParse(birthDate).success) {
      const monthName = MONTH_FORMAT.format(new Date(`${year}-${month}-01`));
      context.addIssue({ ...issue, message: `There is no ${day} ${monthName} in ${year}.` });
    } else if (birthDate > today) {
      context.addIssue({ ...issue, message: 'That date is in the future.' });
    }
    return { birthDate };
  });
}
