import type { CodedError } from '@/lib/describeError';
import { feedWrites } from './feedWrites';
import { liveSessionWrites } from './liveSessionWrites';
import { weightWrites } from './weightWrites';
import type { WriteKind } from './writeKind';

const writeKinds = { ...liveSessionWrites, ...weightWrites, ...feedWrites };

type WriteKinds = typeof writeKinds;

export type WriteKindName = keyof WriteKinds;
export type WritePayload<Name extends WriteKindName> = Parameters<WriteKinds[Name]['send']>[1];
export type WriteResult<Name extends WriteKindName> = Awaited<ReturnType<WriteKinds[Name]['send']>>;

export type QueuedWrite<Names extends WriteKindName = WriteKindName> = {
  [Name in Names]: {
    id: string;
    kind: Name;
    payload: WritePayload<Name>;
    queuedAt: number;
    /** The server's rejection. A failed write waits for Retry or Discard and blocks no other write. */
    failure: CodedError | null;
  };
}[Names];

export function getWriteKind(write: QueuedWrite): WriteKind<unknown, unknown> {
  return writeKinds[write.kind];
}

export function getPartitionKey(write: QueuedWrite): string {
  return getWriteKind(write).getPartitionKey(write.payload);
}
