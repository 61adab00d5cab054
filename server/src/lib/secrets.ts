import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens have 256 random bits, so an unkeyed hash is enough. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For guessable values (codes, addresses), which a database dump alone must not reveal. */
export function hashWithKey(secretKey: string, value: string): string {
  return createHmac('sha256', secretKey).update(value).digest('base64url');
}
