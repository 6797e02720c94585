/** The one transient message at the bottom of the screen. */
import { createStore } from 'zustand/vanilla';
import { describeError } from '../common/app-error';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
  /** Called when the toast goes without its action having been pressed. */
  onExpire?(): void;
}

/** Clears the floating mic, the player and the input bar. */
export const DEFAULT_TOAST_OFFSET = 144;

export const toastStore = createStore<{
  toast: Toast | null;
  bottomOffset: number;
}>(() => ({ toast: null, bottomOffset: DEFAULT_TOAST_OFFSET }));

export function expireToast(): void {
  const { toast } = toastStore.getState();
  toastStore.setState({ toast: null });
  toast?.onExpire?.();
}

export function showToast(toast: Toast): void {
  expireToast();
  toastStore.setState({ toast });
}

export function pressToastAction(): void {
  const { toast } = toastStore.getState();
  toastStore.setState({ toast: null });
  toast?.action?.onPress();
}

export function showError(error: unknown): void {
  showToast({ message: describeError(error), isError: true });
}

/** A handler that may be asynchronous and may fail. */
export type UserAction = () => unknown;

/** Runs `action` and shows its failure, so that none goes unnoticed. */
export async function runUserAction(action: UserAction): Promise<void> {
  try {
    await action();
  } catch (error) {
    showError(error);
  }
}
