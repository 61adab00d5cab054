import type { Page } from '@playwright/test';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import { createWalkRecords } from '../../dev/walkRecords';
import { setDeviceState } from './browserTest';

/** Health records for a walk on the morning of TEST_START's date. */
export function buildHealthRecords(
  steps: number,
  { source = 'Health · Phone', start = '2026-03-04T08:00:00Z', minutes = 60 } = {},
) {
  const startMs = Date.parse(start);
  return createWalkRecords(source, { start: startMs, end: startMs + minutes * MINUTE_MS }, steps);
}

/** Replaces the phone's health records and presses the Challenges tab's sync button. */
export async function syncHealthRecords(page: Page, records: HealthRecord[]) {
  await setDeviceState(page, 'healthRecords', records);
  await page.getByRole('button', { name: 'Sync steps' }).click();
}

export function getChallengeCard(page: Page, period: 'Daily' | 'Weekly') {
  return page.getByRole('button', { name: `${period} challenge:` });
}
