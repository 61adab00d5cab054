import { eq } from 'drizzle-orm';
import type { ErasureRequest, ServerContext } from '../../context';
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
  const commitCallbacks: (() => void)[] = [];
  await context.db.transaction(async (tx) => {
    if (!(await lockMember(tx, userId))) return;
    const request: ErasureRequest = {
      tx,
      userId,
      eraseMessages,
      afterCommit: (callback) => commitCallbacks.push(callback),
    };
    for (const serverModule of context.modules.toReversed()) {
      await serverModule.eraseUserData(context, request);
    }
  });
  for (const callback of commitCallbacks) callback();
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
