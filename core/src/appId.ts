import { z } from 'zod';

/** The iOS bundle identifier, which allows no `_`, and the Android package, which allows no `-`. */
export const appIdSchema = z
  .string()
  .regex(
    /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
    'must be dot-separated names of letters and digits, such as com.example.walk',
  )
  .default('app.wayfellow');

export const appleTeamIdSchema = z
  .string()
  .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters and digits')
  .optional();
