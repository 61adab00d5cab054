import { instantSchema } from '@wayfellow/core/contracts/common';
import { isKnownTimeZone } from '@wayfellow/server/lib/memberCalendar';
import { z } from 'zod';

const INSTANT_MESSAGE = 'expected an ISO 8601 instant with a zone, such as 2026-03-03T08:00:00Z';

const epochMsSchema = z
  .string(INSTANT_MESSAGE)
  .trim()
  // Health exports write `2026-03-03 08:00:00 +0200`.
  .overwrite((text) => text.replace(/^(\S{10}) /, '$1T').replace(/ ?([+-]\d\d):?(\d\d)$/, '$1:$2'))
  .refine((text) => instantSchema.safeParse(text).success, INSTANT_MESSAGE)
  .transform(Date.parse);

const recordSchema = z
  .object({
    kind: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['steps', 'distance'])),
    // Steps and distance are paired by source, so spellings of one name must be equal.
    source: z.string().trim().normalize('NFKC').toLowerCase().min(1),
    start: epochMsSchema,
    end: epochMsSchema,
    value: z.number().nonnegative(),
    manual: z.boolean(),
  })
  .refine(({ start, end }) => end >= start, { path: ['end'], error: 'must not be before start' });

const replayFileSchema = z.object({
  timeZone: z
    .string()
    .trim()
    .refine(isKnownTimeZone, 'expected an IANA time zone, such as Europe/London'),
  records: z.array(recordSchema),
});

export function parseReplayFile(bytes: Uint8Array): z.infer<typeof replayFileSchema> {
  const result = replayFileSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}
