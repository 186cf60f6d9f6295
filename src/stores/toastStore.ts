import { create } from 'zustand';

type ToastAction = { label: string; onPress: () => void };
type ToastState = { toast: { message: string; action?: ToastAction } | null };

export const useToastStore = create<ToastState>(() => ({ toast: null }));

/** Shows `message` in place of any current toast. */
export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
