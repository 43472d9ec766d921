import { create } from 'zustand';

interface ToastState {
  /** A new object for each toast, so that a repeated message restarts the timer. */
  toast: { message: string } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
