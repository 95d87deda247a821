import type { AudioService, Segment, SegmentEvent, SegmentOptions } from '@/lib/services/audio';
import type { DataStore } from '@/lib/store/dataStore';

import { withTimeout } from './async';
import { addPendingSegment } from './repository';

const NATIVE_CALL_TIMEOUT_MS = 4000;

/** In order of preference. Android refuses background recording without its notification. */
const FIRST_SEGMENT_OPTIONS: readonly SegmentOptions[] = [
  { container: 'adts', allowsBackground: true },
  { container: 'adts', allowsBackground: false },
  { container: 'm4a', allowsBackground: true },
  { container: 'm4a', allowsBackground: false },
];

/** The segments of one pending recording, of which at most one is open. */
export interface Capture {
  id: string;
  showId: string;
  /** Closes the open segment and starts another. Resolves to null if the microphone fails. */
  openSegment(): Promise<SegmentOptions | null>;
  closeSegment(): Promise<void>;
}

async function prepareSegment(
  audio: AudioService,
  options: SegmentOptions,
): Promise<Segment | null> {
  const preparation = audio.prepareSegment(options);
  try {
    return await withTimeout(preparation, NATIVE_CALL_TIMEOUT_MS);
  } catch {
    // A segment that becomes ready after its timeout would keep the microphone.
    preparation.then((segment) => segment.stop()).catch(() => undefined);
    return null;
  }
}

/** `listener` receives the open segment's events, with `durationMs` summed over all segments. */
export function createCapture(
  audio: AudioService,
  store: DataStore,
  pending: { id: string; showId: string },
  listener: (event: SegmentEvent) => void,
): Capture {
  let candidates = FIRST_SEGMENT_OPTIONS;
  let segment: Segment | null = null;
  let elapsedMs = 0;

  async function closeSegment(): Promise<void> {
    const closingSegment = segment;
    segment = null;
    if (!closingSegment) return;
    // What is on disk can be saved even if the native recorder never confirms the stop.
    await withTimeout(closingSegment.stop(), NATIVE_CALL_TIMEOUT_MS).catch(() => undefined);
  }

  async function startSegment(preparedSegment: Segment): Promise<boolean> {
    const offsetMs = elapsedMs;
    segment = preparedSegment;
    try {
      // The row is committed first, so that no audio exists which the next launch cannot find.
      store.write((transaction) =>
        addPendingSegment(transaction, pending, preparedSegment.fileUri),
      );
      preparedSegment.start((event) => {
        if (event.type !== 'sample') return listener(event);
        elapsedMs = offsetMs + event.durationMs;
        listener({ ...event, durationMs: elapsedMs });
      });
      return true;
    } catch {
      await closeSegment();
      return false;
    }
  }

  async function openSegment(): Promise<SegmentOptions | null> {
    await closeSegment();
    for (const options of candidates) {
      const preparedSegment = await prepareSegment(audio, options);
      if (!preparedSegment) continue;
      if (!(await startSegment(preparedSegment))) return null;
      // Later failures come from calls, and falling back as one ends would degrade the recording.
      candidates = [options];
      return options;
    }
    return null;
  }

  return { ...pending, openSegment, closeSegment };
}
