const OPENSSL_REASON_PATTERN = /SSL routines:[^:]*:([^:]+)/;

/** The innermost cause, since `fetch`, Drizzle and the mailer wrap the error that names the fault. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return error.errors.map(describeError).join(', ');
  if (!(error instanceof Error)) return String(error);
  if (error.cause) return describeError(error.cause);
  const tlsReason = error.message.match(OPENSSL_REASON_PATTERN)?.[1];
  return tlsReason ? `TLS handshake failed: ${tlsReason}` : error.message;
}
