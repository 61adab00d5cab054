import { z } from 'zod';
import { DAY_MS } from './dates';
import { createIssue } from './errors';

/** Leaves out 0, O, 1, I and L, which are easily confused. */
export const INVITE_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 14;

const SEPARATOR = '[\\s\\u2010-\\u2015-]';
const HALF_CODE = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
const WRITTEN_CODE = `\\b(${HALF_CODE}${SEPARATOR}?${HALF_CODE})\\b`;

const SEPARATOR_PATTERN = new RegExp(SEPARATOR, 'g');
const CODE_PATTERN = new RegExp(`^${HALF_CODE}${HALF_CODE}$`);

const UNSPACED_CODE = `\\b(${HALF_CODE}-?${HALF_CODE})\\b`;
const CODE_LABEL = `\\bcode(?: is)?[\\s:="'“]+`;

/** Most specific first, because "together" and "when they" are well-formed codes too. */
const EMBEDDED_CODE_PATTERNS = [
  new RegExp(`/invite/${WRITTEN_CODE}`, 'i'),
  new RegExp(`${CODE_LABEL}(?=.{0,8}\\d)${WRITTEN_CODE}`, 'i'),
  new RegExp(`\\b(?=\\S{0,8}\\d)${UNSPACED_CODE}`, 'i'),
  new RegExp(`:\\s*${WRITTEN_CODE}`),
  new RegExp(`${CODE_LABEL}${UNSPACED_CODE}`, 'i'),
  new RegExp(WRITTEN_CODE),
  new RegExp(`${CODE_LABEL}${WRITTEN_CODE}`, 'i'),
];

/** Finds the code in what was typed or pasted: a bare code, an invite link or a whole message. */
export function parseInviteCode(text: string): string | undefined {
  return [text, ...EMBEDDED_CODE_PATTERNS.map((pattern) => pattern.exec(text)?.[1] ?? '')]
    .map((candidate) => candidate.replace(SEPARATOR_PATTERN, '').toUpperCase())
    .find((candidate) => CODE_PATTERN.test(candidate));
}

const MAX_INVITE_TEXT_LENGTH = 2000;

export const inviteTextSchema = z.string().refine(
  (text) => text.length <= MAX_INVITE_TEXT_LENGTH,
  createIssue(`Expected at most ${MAX_INVITE_TEXT_LENGTH} characters`, {
    reason: 'invite_too_long',
  }),
);

export const inviteCodeSchema = inviteTextSchema
  .transform((text) => parseInviteCode(text) ?? '')
  .refine(
    (code) => code !== '',
    createIssue('Expected an invite code', { reason: 'invite_format' }),
  );

const EXPIRY_WARNING_MS = 2 * DAY_MS;

export function isInviteExpiring(expiresAt: string, now: number): boolean {
  const remainingMs = Date.parse(expiresAt) - now;
  return remainingMs > 0 && remainingMs <= EXPIRY_WARNING_MS;
}
