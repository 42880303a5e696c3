import { createStore } from "zustand/vanilla";

import { describeFailure } from "@/lib/failure";

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => unknown };
}

export const toasts = createStore<{ shown: Toast | null; overKeypad: boolean }>(() => ({
  shown: null,
  overKeypad: false,
}));

export function showToast(toast: Toast | null): void {
  toasts.setState({ shown: toast });
}

export function showFailure(error: unknown): void {
  showToast({ message: describeFailure(error), isError: true });
}

export function showUndo(message: string, run: () => unknown): void {
  showToast({ message, action: { label: "Undo", run } });
}
