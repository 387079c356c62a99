import { create } from 'zustand';

export interface ToastMessage {
  /** A toast replaces the one with the same key. Defaults to the message. */
  key?: string;
  message: string;
  tone: 'success' | 'error' | 'info';
  /** A toast with an action stays until it is answered or dismissed. */
  action?: { label: string; onPress: () => void };
}

export type ActiveToast = ToastMessage & { key: string };

/** The last toast is the visible one. */
export const useToastStore = create<{ toasts: ActiveToast[] }>(() => ({ toasts: [] }));

export function showToast(toast: ToastMessage): void {
  const key = toast.key ?? toast.message;
  useToastStore.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.key !== key && shown.action), { ...toast, key }],
  }));
}

export function dismissToast(key: string): void {
  useToastStore.setState(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.key !== key) }));
}

export function dismissAllToasts(): void {
  useToastStore.setState({ toasts: [] });
}
