/**
 * One dialog at a time, as a promise. It resolves only after the dialog has
 * left the screen, because iOS cannot present anything during a dismissal.
 */
import type { ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { createId } from '../../common/records';

export interface ActiveDialog {
  id: string;
  content: ReactNode;
  isVisible: boolean;
  /** Stays false if iOS refuses the presentation. */
  hasAppeared: boolean;
  /** Handles Back and a tap on the scrim. */
  onRequestClose(): void;
  onDismissed(): void;
}

export type CloseDialog<Result> = (result: Result | null) => void;

export const dialogStore = createStore<{ dialog: ActiveDialog | null }>(() => ({
  dialog: null,
}));

export function updateDialog(changes: Partial<ActiveDialog>): void {
  dialogStore.setState(({ dialog }) => ({
    dialog: dialog && { ...dialog, ...changes },
  }));
}

export function requestDialogClose(): void {
  dialogStore.getState().dialog?.onRequestClose();
}

/** Resolves null when cancelled, and at once when another dialog is open. */
export function showDialog<Result>(
  renderContent: (closeDialog: CloseDialog<Result>) => ReactNode,
): Promise<Result | null> {
  const previousDialog = dialogStore.getState().dialog;
  if (previousDialog?.hasAppeared) {
    return Promise.resolve(null);
  }
  previousDialog?.onDismissed();
  return new Promise(resolve => {
    let dialogResult: Result | null = null;
    function closeDialog(result: Result | null): void {
      dialogResult = result;
      updateDialog({ isVisible: false });
    }
    dialogStore.setState({
      dialog: {
        id: createId(),
        hasAppeared: false,
        content: renderContent(closeDialog),
        isVisible: true,
        onRequestClose: () => closeDialog(null),
        onDismissed: () => {
          dialogStore.setState({ dialog: null });
          resolve(dialogResult);
        },
      },
    });
  });
}
