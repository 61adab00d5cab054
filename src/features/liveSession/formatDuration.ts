import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wayfellow/core/dates';

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** As on a stopwatch: 7:05, or 1:07:05 from an hour on. */
export function formatDuration(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutes = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  const seconds = padDigits(Math.floor((durationMs % MINUTE_MS) / SECOND_MS));
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
