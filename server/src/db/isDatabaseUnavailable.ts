// SQLSTATE classes 08 (connection), 40 (deadlock), 53 (resources) and 57 (shutdown, timeout).
const UNAVAILABLE_CODE_PATTERN = /^(08|40|53|57|ECONN|EPIPE|ETIMEDOUT)/;
// pg gives its own connection errors no code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(timeout exceeded|Query read timeout|Connection terminated|Client has encountered)/;

export function isDatabaseUnavailable(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message, cause }: NodeJS.ErrnoException = error;
  return (
    UNAVAILABLE_CODE_PATTERN.test(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(message) ||
    isDatabaseUnavailable(cause)
  );
}
