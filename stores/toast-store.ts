import { createStore } from 'zustand/vanilla';

export interface Toast {
  /** Translated text. */
  message: string;
  action?: { label: string; onPress(): void };
}

export interface ToastState {
  /** The first one is on screen. */
  toasts: (Toast & { id: number })[];
  showToast(toast: Toast): void;
  dismissToast(id: number): void;
}

export function createToastStore() {
  let nextId = 0;
  return createStore<ToastState>(set => ({
    toasts: [],
    showToast: toast =>
      set(({ toasts }) => ({
        toasts: [
          ...toasts.filter(({ message }) => message !== toast.message),
          { ...toast, id: nextId++ },
        ],
      })),
    dismissToast: id =>
      set(({ toasts }) => ({
        toasts: toasts.filter(toast => toast.id !== id),
      })),
  }));
}
