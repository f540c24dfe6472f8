import {createStore, type StoreApi} from 'zustand';

type ToastTone = 'success' | 'warning' | 'danger';

export interface ToastState {
  toast: {message: string; tone: ToastTone} | null;
  showToast: (message: string, tone?: ToastTone) => void;
  hideToast: () => void;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore(set => ({
    toast: null,
    showToast: (message, tone = 'success') => set({toast: {message, tone}}),
    hideToast: () => set({toast: null}),
  }));
}
