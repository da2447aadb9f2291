import { createStore, type StoreApi } from "zustand/vanilla";

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export interface DialogOption<Answer> {
  label: string;
  answer: Answer;
  variant?: "primary" | "secondary" | "danger";
}

export interface DialogRequest<Answer> {
  title: string;
  message?: string;
  options: DialogOption<Answer>[];
}

export interface OpenDialog extends DialogRequest<unknown> {
  /** `optionIndex` is undefined when the dialog is dismissed. */
  onClose: (optionIndex?: number) => void;
}

export interface OverlayState {
  toast?: Toast & { id: string };
  dialog?: OpenDialog;
  /** Active overlay hosts in activation order. Only the last one renders the toast and dialog. */
  hostIds: readonly string[];
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ hostIds: [] }));
}
