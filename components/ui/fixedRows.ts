import type { FlatListProps } from 'react-native';

/** Enough rows to fill a phone's first frame. The list renders the rest in later batches. */
const INITIAL_CONTENT_HEIGHT = 560;

/** The rows of this many viewports stay mounted: the visible one, and one on each side. */
export const WINDOW_SIZE = 3;

type FixedRowProps = Pick<
  FlatListProps<unknown>,
  | 'getItemLayout'
  | 'initialNumToRender'
  | 'maxToRenderPerBatch'
  | 'windowSize'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'contentContainerStyle'
> & { keyExtractor: (row: { id: string }) => string; strictMode: boolean };

const getId = (row: { id: string }): string => row.id;

/** FlatList props for rows of one height, whose cost then does not depend on the row count. */
export function getFixedRowProps(rowHeight: number, bottomPadding: number): FixedRowProps {
  return {
    keyExtractor: getId,
    getItemLayout: (_, index) => ({ index, length: rowHeight, offset: rowHeight * index }),
    initialNumToRender: Math.ceil(INITIAL_CONTENT_HEIGHT / rowHeight),
    maxToRenderPerBatch: 6,
    windowSize: WINDOW_SIZE,
    // Without this, FlatList renders every mounted cell again whenever it renders.
    strictMode: true,
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: { paddingBottom: bottomPadding },
  };
}
