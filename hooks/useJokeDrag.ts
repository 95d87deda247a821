import { useEffect, useMemo, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { createStore, type StoreApi } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Joke } from '@/lib/jokes/schema';
import {
  getAutoScrollOffset,
  getDropIndex,
  getInsertionLineY,
  type DropPane,
  type Point,
  type Rectangle,
} from '@/lib/setLists/dropTarget';

import { useStableCallback } from './useStableCallback';

const FRAME_MS = 16;

/** What the overlay draws, in page coordinates. */
export interface DragPreview {
  joke: Joke;
  pointer: Point;
  /** Null while the pointer is outside the set list pane. */
  insertion: { index: number; y: number; paneFrame: Rectangle } | null;
}

/** Called by the gesture on a row's handle. */
export interface DragHandlers {
  move(joke: Joke, pointer: Point): void;
  /** `isCompleted` is false when the system canceled the gesture. */
  end(isCompleted: boolean): void;
}

interface Options {
  rowHeight: number;
  rowCount: number;
  onDrop: (joke: Joke, index: number) => void;
}

export interface JokeDrag {
  handlers: DragHandlers;
  /** A store, so that a pointer move renders the overlay and nothing else. */
  previewStore: StoreApi<DragPreview | null>;
  paneRef: RefObject<View | null>;
  listRef: RefObject<FlatList<Joke> | null>;
  setScrollOffset(offset: number): void;
}

/** Tracks a drag from the Available pane into the set list pane. */
export function useJokeDrag({ rowHeight, rowCount, onDrop }: Options): JokeDrag {
  const { haptics } = useServices();
  const [previewStore] = useState(() => createStore<DragPreview | null>(() => null));
  const paneRef = useRef<View>(null);
  const listRef = useRef<FlatList<Joke>>(null);
  const frame = useRef<Rectangle>({ x: 0, y: 0, width: 0, height: 0 });
  const scrollOffset = useRef(0);
  const interval = useRef<ReturnType<typeof setInterval>>(undefined);

  function getPane(): DropPane {
    return { frame: frame.current, scrollOffset: scrollOffset.current, rowHeight, rowCount };
  }

  function updatePreview(joke: Joke, pointer: Point): void {
    const pane = getPane();
    const index = getDropIndex(pane, pointer);
    if (index !== null && index !== previewStore.getState()?.insertion?.index)
      haptics.play('selection');
    const insertion =
      index === null ? null : { index, y: getInsertionLineY(pane, index), paneFrame: pane.frame };
    previewStore.setState({ joke, pointer, insertion }, true);
  }

  function autoScroll(): void {
    const preview = previewStore.getState();
    if (!preview) return;
    const offset = getAutoScrollOffset(getPane(), preview.pointer);
    if (offset === scrollOffset.current) return;
    scrollOffset.current = offset;
    listRef.current?.scrollToOffset({ offset, animated: false });
    updatePreview(preview.joke, preview.pointer);
  }

  const move = useStableCallback((joke: Joke, pointer: Point) => {
    if (previewStore.getState() === null) {
      haptics.play('impact');
      // The page coordinates of measure() match a gesture's absolute ones. On Android, those of
      // measureInWindow() can differ by the height of the status bar.
      paneRef.current?.measure(
        (_x, _y, width, height, x, y) => (frame.current = { x, y, width, height }),
      );
      interval.current = setInterval(autoScroll, FRAME_MS);
    }
    updatePreview(joke, pointer);
  });

  const end = useStableCallback((isCompleted: boolean) => {
    const preview = previewStore.getState();
    clearInterval(interval.current);
    previewStore.setState(null, true);
    if (isCompleted && preview?.insertion) onDrop(preview.joke, preview.insertion.index);
  });

  useEffect(() => () => clearInterval(interval.current), []);

  return useMemo(
    () => ({
      handlers: { move, end },
      previewStore,
      paneRef,
      listRef,
      setScrollOffset: (offset) => void (scrollOffset.current = offset),
    }),
    [move, end, previewStore],
  );
}
