import type { IsoDate } from '@wayfellow/core/dates';
import { router } from 'expo-router';

export function openReceipt(groupId: string, date: IsoDate): void {
  router.push(`/group/${groupId}/receipt/${date}`);
}

export function openProgress(groupId: string): void {
  router.push(`/group/${groupId}/progress`);
}

export function openLiveSession(): void {
  router.push('/live-session');
}
