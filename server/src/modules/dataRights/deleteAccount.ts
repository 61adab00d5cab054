import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { runTransactionWithCallbacks } from '../../lib/transaction';
import { lockMember } from '../accounts/lockMember';
import { users } from '../accounts/tables';

interface DeletionOptions {
  eraseMessages?: boolean;
}

/** Erases the member's part of every module, or nothing if any module fails. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  { eraseMessages = false }: DeletionOptions,
): Promise<void> {
  await runTransactionWithCallbacks(context.db, async (transaction) => {
    if (!(await lockMember(transaction.tx, userId))) return;
    for (const serverModule of context.modules.toReversed()) {
      await serverModule.eraseUserData(context, { ...transaction, userId, eraseMessages });
    }
  });
}

/** Does nothing when `email` has no account. */
export async function deleteAccountByEmail(
  context: ServerContext,
  email: string,
  options: DeletionOptions,
): Promise<void> {
  const [user] = await context.db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authId, email));
  if (user) await deleteAccount(context, user.id, options);
}
