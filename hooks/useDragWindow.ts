import { useRef, useState } from 'react';

interface DragWindow {
  /** How many viewports the list has scrolled during the current drag. */
  viewportCount: number;
  setViewportHeight(height: number): void;
  setScrollOffset(offset: number): void;
  begin(): void;
  end(): void;
}

/**
 * A lifted row stays mounted at its original index, so a virtualized list must widen its render
 * window by the distance scrolled, or the row would vanish during a long auto-scroll.
 */
export function useDragWindow(): DragWindow {
  const [viewportCount, setViewportCount] = useState(0);
  const viewportHeight = useRef(Infinity);
  const scrollOffset = useRef(0);
  const startOffset = useRef<number | null>(null);
  return {
    viewportCount,
    setViewportHeight: (height) => void (viewportHeight.current = height || Infinity),
    setScrollOffset(offset) {
      scrollOffset.current = offset;
      if (startOffset.current === null) return;
      setViewportCount(Math.ceil(Math.abs(offset - startOffset.current) / viewportHeight.current));
    },
    begin: () => void (startOffset.current = scrollOffset.current),
    end() {
      startOffset.current = null;
      setViewportCount(0);
    },
  };
}
