import { z } from 'zod';

const PAGE_MESSAGE = 'That page does not exist.';

/** `page` counts from 1. */
export const pageQuerySchema = z.object({
  page: z.coerce
    .number(PAGE_MESSAGE)
    .int(PAGE_MESSAGE)
    .min(1, PAGE_MESSAGE)
    .max(100_000, PAGE_MESSAGE)
    .default(1),
});
