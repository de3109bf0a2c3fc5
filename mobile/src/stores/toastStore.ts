import { create } from 'zustand';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  tone?: 'success' | 'error' | 'info';
  action?: ToastAction;
  /** With it, both actions get a row below the message. */
  secondaryAction?: ToastAction;
}

export const useToastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

/** Shows `toast` in place of the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
