import { create } from 'zustand';

import { getErrorMessage } from '../api/errorMessages';

type ToastAction = { label: string; onPress: () => void };
type ToastState = { toast: { message: string; action?: ToastAction } | null };

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Shows `message` in place of any current toast. */
export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
