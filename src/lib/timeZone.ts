import { MINUTE_MS } from '@wayfellow/core/dates';
import { IANAZone, SystemZone, type Zone } from 'luxon';

/** Every zone changes its offset on a quarter of an hour. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

// Hermes keeps the zone that its process started in, so `Date`'s local methods are wrong after a flight.
let localZone: Zone = SystemZone.instance;
// Looking an offset up is slow, and a feed needs one for each message.
const offsetsByInterval = new Map<number, number>();

/** A name that the engine does not know selects the process's zone. */
export function setLocalZone(name: string): void {
  const zone = IANAZone.create(name);
  if (zone === localZone) return;
  localZone = zone.isValid ? zone : SystemZone.instance;
  offsetsByInterval.clear();
}

export function getLocalZone(): Zone {
  return localZone;
}

/** Shifts an instant, so that in UTC it reads as the phone's clock does. */
export function toWallTime(instant: number | string): number {
  const epochMs = new Date(instant).getTime();
  const interval = Math.floor(epochMs / OFFSET_INTERVAL_MS);
  const offsetMinutes = offsetsByInterval.get(interval) ?? localZone.offset(epochMs);
  offsetsByInterval.set(interval, offsetMinutes);
  return epochMs + offsetMinutes * MINUTE_MS;
}

export function getLocalHour(instant: number): number {
  return new Date(toWallTime(instant)).getUTCHours();
}
