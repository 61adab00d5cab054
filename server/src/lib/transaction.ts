import { runTransaction, type Database, type Executor } from '../database';

export interface Transaction {
  tx: Executor;
  /** Registers work, such as publishing events, for after the transaction commits. */
  afterCommit(callback: () => unknown): void;
}

export async function runTransactionWithCallbacks(
  db: Database,
  runStatements: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const callbacks: (() => unknown)[] = [];
  await runTransaction(db, (tx) =>
    runStatements({ tx, afterCommit: (callback) => callbacks.push(callback) }),
  );
  for (const callback of callbacks) await callback();
}
