import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { advanceTime } from './launchApp';

/** Returns the accessible names of the rows `testId`, from top to bottom. */
export function getRowLabels(testId: string): string[] {
  return screen.queryAllByTestId(testId).map((row) => row.props.accessibilityLabel);
}

/** Returns the joke titles of the rows `testId`. */
export function getRowTitles(testId: string): string[] {
  return getRowLabels(testId).map((label) => label.replace(/^\d+\. /, '').split(', ')[0]);
}

function findAncestor(element, type) {
  return element.type === type ? element : findAncestor(element.parent, type);
}

/** Reports a drop as the list library does. Its worklets do not run in Jest; Playwright covers them. */
export async function dropRow(title: string, toIndex: number) {
  const handles = screen.getAllByLabelText(/^Reorder /);
  const from = handles.indexOf(screen.getByLabelText(`Reorder ${title}`));
  act(() => findAncestor(handles[from], DraggableFlatList).props.onDragEnd({ from, to: toIndex }));
  await advanceTime();
}

export async function swipeRow(title: string) {
  const row = within(screen.getByTestId('set-list-pane')).getByText(title);
  act(() => findAncestor(row, Swipeable).props.onSwipeableWillOpen('left'));
  await advanceTime();
}

export async function longPressRow(title: string) {
  fireEvent(screen.getByText(title), 'longPress');
  await advanceTime();
}

/** The row of an added joke is rendered one frame after the total. */
export const waitForAddedRow = () => advanceTime(16);

/** Pans from an Available handle to `paneY`, measured from the top of a 300-point set list pane. */
export async function dragToSetList(jokeId: string, paneY: number, lastEvent = {}) {
  const paneTop = 200;
  View.prototype.measure.mockImplementation((callback) => callback(0, 0, 390, 300, 0, paneTop));
  const target = { absoluteX: 200, absoluteY: paneTop + paneY };
  act(() =>
    fireGestureHandler(getByGestureTestId(`drag-${jokeId}`), [
      { absoluteX: 350, absoluteY: 700 },
      { absoluteX: 350, absoluteY: 690 },
      target,
      { ...target, ...lastEvent },
    ]),
  );
  await waitForAddedRow();
}
