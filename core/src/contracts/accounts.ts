import { z } from 'zod';
import { HOUR_MS } from '../dates';
import { createIssue } from '../errors';
import { LANGUAGE_TEXTS, LANGUAGES } from '../languages';
import { createNameSchema, dateSchema, idSchema, instantSchema } from './common';
import { defineRoute } from './route';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(
    (email) => email.length <= MAX_EMAIL_LENGTH,
    createIssue(`Expected at most ${MAX_EMAIL_LENGTH} characters`, { reason: 'email_too_long' }),
  )
  .refine(
    (email) => z.regexes.html5Email.test(email) && /@.+\./.test(email),
    createIssue('Expected an e-mail address like name@example.com', { reason: 'email_format' }),
  )
  .meta({ format: 'email' });

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .refine(
    (code) => /^\d{8}$/.test(code),
    createIssue('Expected eight digits', { reason: 'sign_in_code_format' }),
  );

export const DELETED_MEMBER_NAME = LANGUAGE_TEXTS.en.deletedMember;
const RESERVED_NAMES = Object.values(LANGUAGE_TEXTS).map(({ deletedMember }) => deletedMember);

/** Drops case, accents, spacing, punctuation and invisible characters. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export const displayNameSchema = createNameSchema('displayName', 2, 30).refine(
  (name) => !RESERVED_NAMES.map(normalizeName).includes(normalizeName(name)),
  createIssue(`Expected a name other than "${DELETED_MEMBER_NAME}" and its translations`, {
    reason: 'name_reserved',
  }),
);

export const unitsSchema = z.enum(['kg', 'lb', 'st']);
export const distanceUnitsSchema = z.enum(['km', 'mi']);
const localeSchema = z.enum(LANGUAGES);
const healthAccessSchema = z.enum(['granted', 'denied', 'unknown']);
const userStatusSchema = z.enum(['active', 'suspended', 'blocked', 'deleted']);

const timeZoneSchema = z.string().max(64);

export const userSchema = z.object({
  id: idSchema,
  /** The sign-in address. */
  authId: z.string(),
  displayName: z.string(),
  hasChosenName: z.boolean(),
  birthDate: dateSchema.nullable(),
  timeZone: z.string(),
  units: unitsSchema.catch('kg'),
  distanceUnits: distanceUnitsSchema.catch('km'),
  /** The language of mail. While it is null, mail follows the request's `Accept-Language`. */
  locale: localeSchema.nullable().catch(null),
  disclaimerAcceptedAt: instantSchema.nullable(),
  healthAccess: healthAccessSchema.catch('unknown'),
  status: userStatusSchema.catch('active'),
  suspensionReason: z.string().nullable(),
  supportEmail: z.string(),
  createdAt: instantSchema,
});

export const TOKEN_LIFETIME_MS = HOUR_MS;

export const tokenPairSchema = z.object({ token: z.string(), refreshToken: z.string() });

export type User = z.infer<typeof userSchema>;
export type Units = z.infer<typeof unitsSchema>;
export type DistanceUnits = z.infer<typeof distanceUnitsSchema>;
export type HealthAccess = z.infer<typeof healthAccessSchema>;
export type UserStatus = z.infer<typeof userStatusSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;

export const accountRoutes = {
  requestCode: defineRoute({
    method: 'POST',
    path: '/auth/code',
    access: 'public',
    summary: 'E-mail a sign-in code',
    body: z.object({ email: emailSchema }),
    response: z.object({ expiresInSeconds: z.int() }),
    status: 202,
  }),
  createSession: defineRoute({
    method: 'POST',
    path: '/auth/session',
    access: 'public',
    summary: 'Exchange a sign-in code for tokens',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      /** A secret of the client. With the same one, a used code works again until it expires. */
      submissionId: idSchema.optional(),
    }),
    response: tokenPairSchema.extend({ user: userSchema }),
  }),
  refreshSession: defineRoute({
    method: 'POST',
    path: '/auth/refresh',
    access: 'public',
    summary: 'Rotate the tokens',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: tokenPairSchema,
  }),
  deleteSession: defineRoute({
    method: 'DELETE',
    path: '/auth/session',
    access: 'account',
    summary: 'Sign out on this phone, or everywhere',
    query: z.object({ everywhere: z.stringbool().optional() }),
  }),
  getMe: defineRoute({
    method: 'GET',
    path: '/me',
    access: 'account',
    summary: 'Read the signed-in user',
    response: userSchema,
  }),
  submitBirthDate: defineRoute({
    method: 'POST',
    path: '/me/birth-date',
    access: 'onboarding',
    summary: 'Pass the age gate',
    body: z.object({ birthDate: dateSchema, timeZone: timeZoneSchema }),
    response: userSchema,
  }),
  acceptDisclaimer: defineRoute({
    method: 'POST',
    path: '/me/consent',
    access: 'onboarding',
    summary: 'Accept the health disclaimer and the community rules',
    body: z.object({ accepted: z.literal(true) }),
    response: userSchema,
  }),
  updateMe: defineRoute({
    method: 'PATCH',
    path: '/me',
    access: 'user',
    summary: 'Change the profile',
    body: z
      .object({
        displayName: displayNameSchema,
        timeZone: timeZoneSchema,
        units: unitsSchema,
        distanceUnits: distanceUnitsSchema,
        locale: localeSchema,
        healthAccess: healthAccessSchema,
      })
      .partial(),
    response: userSchema,
  }),
};
