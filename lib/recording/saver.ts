import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DataStore } from '@/lib/store/dataStore';

import { deleteDiscardedFiles } from './discardedFiles';
import type { RecorderState } from './recorderTypes';
import { readPendingRecordings } from './repository';
import { saveRecording, type SaveContext } from './saveRecording';
import type { SaveJob, SaveResult } from './types';

export interface Saver {
  progress: StoreApi<number>;
  save(job: SaveJob): Promise<SaveResult>;
  /** Saves every pending recording but `activeId`, and returns the results that had audio. */
  recover(activeId: string | undefined): Promise<SaveResult[]>;
  abort(): void;
}

/** Runs the recorder's saves, and keeps the failed ones in `state.unsavedJobs`. */
export function createSaver(
  services: SaveContext['services'],
  store: DataStore,
  state: StoreApi<RecorderState>,
): Saver {
  const progress = createStore(() => 0);
  let controller = new AbortController();

  async function save(job: SaveJob): Promise<SaveResult> {
    const { signal } = controller;
    const result = await saveRecording(
      { services, store, signal, onProgress: progress.setState },
      job,
    );
    const otherJobs = state.getState().unsavedJobs.filter(({ id }) => id !== job.id);
    state.setState({ unsavedJobs: result.outcome === 'failed' ? [...otherJobs, job] : otherJobs });
    return result;
  }

  async function recover(activeId: string | undefined): Promise<SaveResult[]> {
    deleteDiscardedFiles(services.files, store);
    const results: SaveResult[] = [];
    for (const { id, showId } of readPendingRecordings(store.reader)) {
      if (id !== activeId)
        results.push(await save({ id, showId, cause: 'recovery', elapsedSec: null }));
    }
    return results.filter(({ outcome }) => outcome !== 'empty');
  }

  function abort(): void {
    controller.abort();
    controller = new AbortController();
  }

  return { progress, save, recover, abort };
}
