import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '@/lib/store/readonlyStore';

export interface DialogAction {
  label: string;
  /** Defaults to "tonal". */
  variant?: 'primary' | 'tonal' | 'danger';
  onPress?: () => void;
}

/** Dismissing a dialog runs no action, so it always means cancel. */
export interface DialogRequest {
  title: string;
  message?: string;
  /** Stacked in this order. A double tap can land on the last, so it must be harmless. */
  actions: DialogAction[];
}

export interface SnackbarRequest {
  message: string;
  action?: { label: string; onPress: () => void };
}

type Identified<Request> = Request & { id: number };

interface OverlayState {
  /** A queue, of which the first is on screen. */
  dialogs: Identified<DialogRequest>[];
  snackbar: Identified<SnackbarRequest> | null;
}

export interface OverlayStore extends ReadonlyStore<OverlayState> {
  showDialog(request: DialogRequest): void;
  /** Closes dialog `id` and runs `callback`. A second call for the same `id` does nothing. */
  closeDialog(id: number, callback?: () => void): void;
  showSnackbar(request: SnackbarRequest): void;
  hideSnackbar(): void;
}

export function createOverlayStore(): OverlayStore {
  const { setState, ...store } = createStore<OverlayState>(() => ({ dialogs: [], snackbar: null }));
  let nextId = 0;

  return {
    ...store,
    showDialog(request) {
      // A double tap requests the same dialog twice.
      const otherDialogs = store
        .getState()
        .dialogs.filter(
          ({ title, message }) => title !== request.title || message !== request.message,
        );
      setState({ dialogs: [...otherDialogs, { ...request, id: nextId++ }] });
    },
    closeDialog(id, callback) {
      const [current, ...remaining] = store.getState().dialogs;
      if (current?.id !== id) return;
      setState({ dialogs: remaining });
      callback?.();
    },
    showSnackbar: (request) => setState({ snackbar: { ...request, id: nextId++ } }),
    hideSnackbar: () => setState({ snackbar: null }),
  };
}
