import type { IsoDate } from '@wayfellow/core/dates';
import { router } from 'expo-router';

export function openReceipt(groupId: string, date: IsoDate): void {
  router.navigate(`/group/${groupId}/receipt/${date}`);
}

export function openLiveSession(): void {
  router.navigate('/live-session');
}
