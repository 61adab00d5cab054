import { appIdSchema, appleTeamIdSchema } from '@wayfellow/core/appId';
import { z } from 'zod';

/** Google Play's limit for `versionCode`. */
const MAX_BUILD_NUMBER = 2_100_000_000;

const buildSettingsSchema = z.object({
  WAYFELLOW_APP_ID: appIdSchema,
  WAYFELLOW_BUILD_NUMBER: z.coerce.number().int().min(1).max(MAX_BUILD_NUMBER).default(1),
  WAYFELLOW_APPLE_TEAM_ID: appleTeamIdSchema,
});

export function parseBuildSettings(
  environment: Record<string, string | undefined>,
): z.infer<typeof buildSettingsSchema> {
  // `NAME=` in an environment file means unset.
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = buildSettingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid build settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
