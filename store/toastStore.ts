import { create } from 'zustand';

interface ToastState {
  /** A new object for each toast, so that a repeated message restarts the timer. */
  toast: { message: string } | null;
  openModalCount: number;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, openModalCount: 0 }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function to call when the modal closes. */
export function registerOpenModal(): () => void {
  useToastStore.setState((state) => ({ openModalCount: state.openModalCount + 1 }));
  return () => useToastStore.setState((state) => ({ openModalCount: state.openModalCount - 1 }));
}
