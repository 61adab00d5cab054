import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { getErrorMessage } from '@/api/errorMessage';

interface Toast {
  message: string;
  isError: boolean;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, isError = false): void {
  useToastStore.setState({ toast: { message, isError } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), true);
}
