import { clamp } from '@/lib/clamp';

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/** The set list pane, in the coordinates of the pointer. */
export interface DropPane {
  frame: Rectangle;
  scrollOffset: number;
  rowHeight: number;
  rowCount: number;
}

const AUTO_SCROLL_MARGIN = 40;
const MAX_AUTO_SCROLL_STEP = 10;

function containsPoint({ x, y, width, height }: Rectangle, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

/** Returns the position of the gap between rows nearest to `pointer`, or null outside the pane. */
export function getDropIndex(pane: DropPane, pointer: Point): number | null {
  if (!containsPoint(pane.frame, pointer)) return null;
  const contentY = pointer.y - pane.frame.y + pane.scrollOffset;
  return clamp(Math.round(contentY / pane.rowHeight), 0, pane.rowCount);
}

/** Returns the y of the gap `index`, moved inside the pane if the gap is scrolled out of it. */
export function getInsertionLineY(
  { frame, scrollOffset, rowHeight }: DropPane,
  index: number,
): number {
  return frame.y + clamp(index * rowHeight - scrollOffset, 0, frame.height);
}

/** Returns the scroll offset after one frame. The pane scrolls faster as `pointer` nears its edge. */
export function getAutoScrollOffset(pane: DropPane, pointer: Point): number {
  const { frame, scrollOffset } = pane;
  if (!containsPoint(frame, pointer)) return scrollOffset;
  const getSpeed = (edgeDistance: number): number =>
    Math.max(1 - edgeDistance / AUTO_SCROLL_MARGIN, 0);
  const speed = getSpeed(frame.y + frame.height - pointer.y) - getSpeed(pointer.y - frame.y);
  const maxOffset = Math.max(pane.rowCount * pane.rowHeight - frame.height, scrollOffset);
  return clamp(scrollOffset + speed * MAX_AUTO_SCROLL_STEP, 0, maxOffset);
}
