import { createCipheriv, createDecipheriv, createHmac, hash, randomBytes } from 'node:crypto';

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

/** A token from which `readTokenSubject` recovers `subject` without a query. */
export function generateSignedToken(secretKey: string, subject: string): string {
  return `${subject}.${hashWithKey(secretKey, `token ${subject}`)}.${generateToken()}`;
}

/** For choosing a rate limit's key only: the token may be expired, revoked or altered. */
export function readTokenSubject(secretKey: string, token: string): string | undefined {
  const [subject, signature] = token.split('.');
  return signature && signature === hashWithKey(secretKey, `token ${subject}`)
    ? subject
    : undefined;
}

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secretKey: string, passphrase: string): Buffer {
  return createHmac('sha256', secretKey).update(`encryption ${passphrase}`).digest();
}

/** Decrypting needs both `secretKey` and `passphrase`. */
export function encryptText(secretKey: string, passphrase: string, text: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, deriveKey(secretKey, passphrase), iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString(
    'base64url',
  );
}

export function decryptText(secretKey: string, passphrase: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, 'base64url');
  const decipher = createDecipheriv(
    CIPHER,
    deriveKey(secretKey, passphrase),
    bytes.subarray(0, IV_BYTES),
  );
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]).toString();
}
