import type { Api } from '@/api/api';
import type { RequestError } from '@/api/requestError';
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
  /** Writes with the same key are sent in order. Those with different keys do not wait for each other. */
  getPartitionKey(payload: NoInfer<Payload>): string;
  /** Whether a rejection leaves nothing for the member to decide, so that the write is dropped. */
  isObsolete?(error: RequestError): boolean;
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
