import type { Api } from '@/api/api';
import type { VerdictTracker } from '@/api/verdictTracker';
import type { ClientServices } from '@/services/clientServices';

export interface WriteContext {
  services: ClientServices;
  api: Api;
  verdicts: VerdictTracker;
  /** Comes before a write, whose date the server reads in the member's zone. */
  reportTimeZone(): Promise<void>;
}

/** `Payload` is stored as JSON, so changing it changes the phone store's format. */
export interface WriteKind<Payload, Result> {
  /** Must be idempotent: it runs again when a response is lost. `writeId` stays the same. */
  send(context: WriteContext, payload: Payload, writeId: string): Promise<Result>;
  /** Releases what the payload refers to, after the write is sent or discarded. */
  release?(context: WriteContext, payload: Payload): Promise<void>;
}

export function defineWriteKind<Payload, Result>(
  kind: WriteKind<Payload, Result>,
): WriteKind<Payload, Result> {
  return kind;
}
