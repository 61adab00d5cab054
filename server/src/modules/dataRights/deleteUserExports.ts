import { eq } from 'drizzle-orm';
import type { Executor } from '../../database';
import { lockMember } from '../accounts/lockMember';
import { dataExports } from './tables';

/**
 * Call in the transaction that erases data. Pending exports go too, and the lock holds back new
 * ones until the commit, so no export can store what `tx` erases.
 */
export async function deleteUserExports(tx: Executor, userId: string): Promise<void> {
  await lockMember(tx, userId);
  await tx.delete(dataExports).where(eq(dataExports.userId, userId));
}
