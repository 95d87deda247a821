import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';

import { advanceTime, launchApp, press, typeText } from '@/test/support/launchApp';
import {
  dragToSetList,
  dropRow,
  getRowTitles,
  longPressRow,
  swipeRow,
  waitForAddedRow,
} from '@/test/support/rows';

import { createDeviceWithJokes, openEditor } from './openEditor';

const getEntries = () => getRowTitles('entry-row');
const getAvailable = () => getRowTitles('available-row');

test('acceptance check 2: three dragged jokes total "at least 4:15", and the untimed one is flagged', async () => {
  const { services, jokeIds } = createDeviceWithJokes();
  await launchApp(services, '/set-lists');
  await press('Add set list');
  for (const jokeId of Object.values(jokeIds)) await dragToSetList(jokeId, 250);

  expect(screen.getByTestId('set-list-total')).toHaveTextContent('at least 4:15');
  expect(screen.getAllByTestId('entry-row')[2]).toHaveTextContent(/Landlord.*no time set/);
});

test('acceptance check 3: a joke leaves Available, and returns when its entry is removed', async () => {
  await openEditor();
  await press('Add Checkout to end');
  await waitForAddedRow();
  expect(getAvailable()).toEqual(['Airport', 'Landlord']);
  await swipeRow('Checkout');
  expect(getAvailable()).toEqual(['Airport', 'Checkout', 'Landlord']);
});

describe('a drag from Available', () => {
  test('inserts at the drop position', async () => {
    const { jokeIds } = await openEditor(['Airport', 'Checkout']);
    await dragToSetList(jokeIds.Landlord, 110);
    expect(getEntries()).toEqual(['Airport', 'Landlord', 'Checkout']);
  });

  test('does nothing when dropped outside the pane', async () => {
    const { jokeIds } = await openEditor(['Airport']);
    await dragToSetList(jokeIds.Landlord, 340);
    expect(getEntries()).toEqual(['Airport']);
  });

  test('does nothing when the system cancels it', async () => {
    const { jokeIds } = await openEditor(['Airport']);
    await dragToSetList(jokeIds.Landlord, 10, { state: State.CANCELLED });
    expect(getEntries()).toEqual(['Airport']);
  });
});

test('a long press offers "Add to end"', async () => {
  await openEditor(['Checkout']);
  await longPressRow('Airport');
  await press('Add to end');
  await waitForAddedRow();
  expect(getEntries()).toEqual(['Checkout', 'Airport']);
});

test('a joke that is added twice appears once', async () => {
  await openEditor();
  const addButton = screen.getByRole('button', { name: 'Add Airport to end' });
  fireEvent.press(addButton);
  fireEvent.press(addButton);
  await waitForAddedRow();
  expect(getEntries()).toEqual(['Airport']);
});

test('entries reorder', async () => {
  await openEditor(['Airport', 'Checkout', 'Landlord']);
  await dropRow('Airport', 2);
  expect(getEntries()).toEqual(['Checkout', 'Landlord', 'Airport']);
});

test('Undo returns a removed entry to its position', async () => {
  await openEditor(['Airport', 'Checkout', 'Landlord']);
  await swipeRow('Checkout');
  await press('Undo');
  expect(getEntries()).toEqual(['Airport', 'Checkout', 'Landlord']);
});

test('Undo is withdrawn when the editor closes', async () => {
  await openEditor(['Airport']);
  await swipeRow('Airport');
  await press('Back');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('an entry has an accessibility action that removes it', async () => {
  await openEditor(['Airport']);
  fireEvent(screen.getByTestId('entry-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Remove from set list' },
  });
  expect(getEntries()).toEqual([]);
});

test('Available has its own search', async () => {
  await openEditor(['Airport']);
  await typeText('Search bits', 'on la');
  await advanceTime(200);
  expect([getEntries(), getAvailable()]).toEqual([['Airport'], ['Landlord']]);
});

describe('Joke Peek', () => {
  test('shows the notes', async () => {
    await openEditor(['Airport']);
    await press(/^1\. Airport/);
    expect(screen.getByText('Notes on Airport')).toBeOnTheScreen();
  });

  test('leads to the editor, whose change updates the total', async () => {
    await openEditor(['Airport']);
    await press(/^1\. Airport/);
    await press('Edit');
    await typeText('Minutes', '3');
    await press('Save');
    expect(screen.getByTestId('set-list-total')).toHaveTextContent('3:30');
  });
});
