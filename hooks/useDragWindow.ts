import { useRef, useState } from 'react';

interface DragWindow {
  /** How many viewports the current drag has crossed. */
  viewportCount: number;
  setViewportHeight(height: number): void;
  begin(index: number): void;
  extendTo(index: number): void;
  end(): void;
}

/**
 * A lifted row stays mounted at its original index, so a virtualized list must widen its render
 * window by the distance of the drag, or the row would vanish during a long auto-scroll.
 */
export function useDragWindow(rowHeight: number): DragWindow {
  const [viewportCount, setViewportCount] = useState(0);
  const viewportHeight = useRef(Infinity);
  const startIndex = useRef(0);
  return {
    viewportCount,
    setViewportHeight: (height) => void (viewportHeight.current = Math.max(height, rowHeight)),
    begin: (index) => void (startIndex.current = index),
    extendTo(index) {
      const distance = Math.abs(index - startIndex.current) * rowHeight;
      setViewportCount(Math.round(distance / viewportHeight.current));
    },
    end: () => setViewportCount(0),
  };
}
