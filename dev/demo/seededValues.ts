import { hash } from 'node:crypto';

/** A number from 0 up to 1 that depends only on `seed`. */
export function getSeededFraction(seed: string): number {
  return parseInt(hash('sha256', seed).slice(0, 8), 16) / 2 ** 32;
}

/** A UUID that depends only on `seed`, so that a repeated event writes nothing twice. */
export function getSeededId(seed: string): string {
  return hash('sha256', seed).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
