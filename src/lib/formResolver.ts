import { zodResolver } from '@hookform/resolvers/zod';
import type { FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod';
import { describeError } from './describeError';
/** An issue from `core` has `params` to word. One from an app schema already has its text. */
function describeIssue(issue: z.core.$ZodIssue): string {
  return issue.code === 'custom' && issue.params
    ? describeError({ code: 'invalid', params: issue.params })
    : issue.message;
}

/** A react-hook-form resolver whose messages come from the locale's catalogue. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return zodResolver(
    z.custom<Input>().transform((values, context) => {
      const result = schema.safeParse(values);
      if (result.success) return result.data;
      for (const issue of result.error.issues) {
        context.addIssue({ code: 'custom', path: issue.path, message: describeIssue(issue) });
      }
      return z.NEVER;
    }),
  );
}
