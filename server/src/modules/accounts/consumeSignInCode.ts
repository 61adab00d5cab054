import { SECOND_MS } from '@wayfellow/core/dates';
import { and, eq, gt, isNotNull, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { signInCodes } from '../../db/schema';
import { ApiError } from '../../lib/apiError';
import { normalizeIp } from '../../lib/normalizeIp';
import { hashWithKey } from '../../lib/secrets';
import { hashSignInCode, type CodeRequest } from './signInCodes';

const MAX_CODE_ATTEMPTS = 5;
const FORM_RESUBMISSION_WINDOW_MS = 30 * SECOND_MS;

export interface CodeSubmission extends CodeRequest {
  code: string;
  /** Identifies a submission that a double tap or a lost response repeats. Each repeat succeeds. */
  submissionKey?: string;
}

type CodeRow = typeof signInCodes.$inferSelect;

function matchesCode({ addressHash, purpose, codeHash }: CodeRow): SQL | undefined {
  return and(
    eq(signInCodes.addressHash, addressHash),
    eq(signInCodes.purpose, purpose),
    eq(signInCodes.codeHash, codeHash),
  );
}

/**
 * Counts a try and returns its number, which is above the maximum if none was left. The IP address
 * that requested a code has tries of its own, so that nobody else's guesses can use them up.
 */
async function countAttempt(db: Executor, row: CodeRow, ipHash: string): Promise<number> {
  const counterName = row.ipHash === ipHash ? 'attemptCount' : 'otherAttemptCount';
  if (row[counterName] >= MAX_CODE_ATTEMPTS) return Infinity;
  const counter = signInCodes[counterName];
  const [attempt] = await db
    .update(signInCodes)
    .set({ [counterName]: sql`${counter} + 1` })
    .where(and(matchesCode(row), lt(counter, MAX_CODE_ATTEMPTS)))
    .returning({ number: counter });
  return attempt?.number ?? Infinity;
}

/** Returns false if another submission used the code first. */
async function markCodeUsed(
  { db, clock, settings }: ServerContext,
  row: CodeRow,
  submissionKey: string | undefined,
): Promise<boolean> {
  if (submissionKey === undefined) {
    const isUnused = and(matchesCode(row), isNull(signInCodes.submissionHash));
    return (await db.delete(signInCodes).where(isUnused)).rowCount === 1;
  }

  const submissionHash = hashWithKey(settings.SECRET_KEY, submissionKey);
  const windowEnd =
    row.purpose === 'app' ? row.expiresAt : new Date(clock.now() + FORM_RESUBMISSION_WINDOW_MS);
  const { rowCount } = await db
    .update(signInCodes)
    .set({
      submissionHash,
      attemptCount: 0,
      expiresAt: sql`least(${signInCodes.expiresAt}, ${windowEnd})`,
    })
    .where(
      and(
        matchesCode(row),
        or(isNull(signInCodes.submissionHash), eq(signInCodes.submissionHash, submissionHash)),
      ),
    );
  return rowCount === 1;
}

/** Also deletes used codes, so that resubmitting a deletion form cannot delete a later account. */
async function deleteOtherCodes(
  db: Executor,
  { addressHash, purpose, codeHash }: CodeRow,
): Promise<void> {
  await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.addressHash, addressHash),
        ne(signInCodes.codeHash, codeHash),
        or(eq(signInCodes.purpose, purpose), isNotNull(signInCodes.submissionHash)),
      ),
    );
}

/**
 * Uses up the address's codes, or throws. A try counts against each of them, in one statement
 * per code, so neither further codes nor races give a code extra tries.
 */
export async function consumeSignInCode(
  context: ServerContext,
  { email, code, purpose, ip, submissionKey }: CodeSubmission,
): Promise<void> {
  const { db, clock, settings } = context;
  const ipHash = hashWithKey(settings.SECRET_KEY, normalizeIp(ip));
  const codeHash = hashSignInCode(settings, email, code);
  const rows = await db
    .select()
    .from(signInCodes)
    .where(
      and(
        eq(signInCodes.addressHash, hashWithKey(settings.SECRET_KEY, email)),
        eq(signInCodes.purpose, purpose),
        gt(signInCodes.expiresAt, new Date(clock.now())),
      ),
    );

  let hasAttemptsLeft = false;
  for (const row of rows) {
    const attemptNumber = await countAttempt(db, row, ipHash);
    const isMatch = attemptNumber <= MAX_CODE_ATTEMPTS && row.codeHash === codeHash;
    if (isMatch && (await markCodeUsed(context, row, submissionKey)))
      return deleteOtherCodes(db, row);
    hasAttemptsLeft ||= attemptNumber < MAX_CODE_ATTEMPTS;
  }

  if (rows.length > 0 && !hasAttemptsLeft) {
    throw new ApiError(
      401,
      'code_invalid',
      `The code's ${MAX_CODE_ATTEMPTS} attempts are used up; request a new code`,
      { reason: 'code_attempts_exhausted' },
    );
  }
  throw new ApiError(401, 'code_invalid', 'The code is wrong, used or expired');
}
