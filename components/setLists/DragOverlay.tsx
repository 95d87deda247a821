import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { CompactJokeRow } from '@/components/jokes/CompactJokeRow';
import { DragHandle } from '@/components/ui/DragHandle';
import { createStylesHook } from '@/hooks/createStylesHook';
import type { DragPreview } from '@/hooks/useJokeDrag';
import { RADIUS, SIZE, SPACING } from '@/lib/design/scales';

/** Narrower than a pane, so that the insertion line shows beside the lifted row. */
const LIFTED_ROW_WIDTH = 240;
const LIFTED_ROW_HEIGHT = 56;
const LINE_HEIGHT = 4;

/** Draws the lifted row and the insertion line above both panes. */
export function DragOverlay({
  previewStore,
}: {
  previewStore: StoreApi<DragPreview | null>;
}): ReactNode {
  const styles = useStyles();
  const preview = useStore(previewStore);
  const overlayRef = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });

  function renderPreview({ joke, pointer, insertion }: DragPreview): ReactNode {
    const rowPosition = [
      { translateX: Math.max(pointer.x - origin.x - LIFTED_ROW_WIDTH + SIZE.touchTarget / 2, 0) },
      { translateY: pointer.y - origin.y - LIFTED_ROW_HEIGHT / 2 },
    ];
    return (
      <>
        {insertion && (
          <View
            testID="insertion-line"
            style={[
              styles.line,
              {
                left: insertion.paneFrame.x - origin.x + SPACING.md,
                top: insertion.y - origin.y - LINE_HEIGHT / 2,
                width: insertion.paneFrame.width - 2 * SPACING.md,
              },
            ]}
          />
        )}
        <View style={[styles.row, { transform: rowPosition }]}>
          <CompactJokeRow isLifted joke={joke} trailing={<DragHandle />} />
        </View>
      </>
    );
  }

  return (
    <View
      ref={overlayRef}
      aria-hidden
      onLayout={() =>
        overlayRef.current?.measure((_x, _y, _width, _height, x, y) => setOrigin({ x, y }))
      }
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      {preview && renderPreview(preview)}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { pointerEvents: 'none' },
  line: {
    backgroundColor: colors.primary,
    borderRadius: RADIUS.pill,
    height: LINE_HEIGHT,
    position: 'absolute',
  },
  row: { opacity: 0.94, width: LIFTED_ROW_WIDTH },
}));
