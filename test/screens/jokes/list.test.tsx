import { fireEvent, screen, within } from '@testing-library/react-native';

import { addJoke } from '@/test/support/factories';
import {
  advanceTime,
  createDevice,
  launchApp,
  press,
  restartApp,
  typeText,
} from '@/test/support/launchApp';
import { dropRow, getRowTitles, longPressRow } from '@/test/support/rows';

const getTitles = () => getRowTitles('joke-row');

function launchWithJokes(jokes = { A: {}, B: { status: 'solid' }, C: {}, D: { status: 'solid' } }) {
  const { services } = createDevice((store) => {
    for (const [title, fields] of Object.entries(jokes)) addJoke(store, title, fields);
  });
  return launchApp(services);
}

async function search(term) {
  await typeText('Search bits', term);
  await advanceTime(200);
}

test('a fresh install shows the empty state', async () => {
  await launchApp();
  expect(screen.getByText('No jokes yet. Add your first bit.')).toBeOnTheScreen();
});

test('acceptance check 1: an added joke is listed with its status and length', async () => {
  await launchApp();
  await press('Add joke');
  await typeText('Title', 'Airport bit');
  await typeText('Minutes', '2');
  await typeText('Seconds', '30');
  await press('Save');

  const row = within(screen.getByTestId('joke-row'));
  for (const text of ['Airport bit', 'Working', '2:30'])
    expect(row.getByText(text)).toBeOnTheScreen();
});

describe('reordering', () => {
  test('acceptance check 5: the third joke stays at the top after a restart', async () => {
    const services = await launchWithJokes();
    await dropRow('C', 0);
    await restartApp(services);
    expect(getTitles()).toEqual(['C', 'A', 'B', 'D']);
  });

  test('under the Solid filter only the dragged joke moves', async () => {
    await launchWithJokes();
    await press('Solid', 'radio');
    await dropRow('D', 0);
    await press('All', 'radio');
    expect(getTitles()).toEqual(['A', 'D', 'B', 'C']);
  });

  test.each([
    ['Move to top', ['B', 'A', 'C', 'D']],
    ['Move to end', ['A', 'C', 'D', 'B']],
  ])('a long press offers "%s"', async (label, expected) => {
    await launchWithJokes();
    await longPressRow('B');
    await press(label);
    expect(getTitles()).toEqual(expected);
  });

  test('a handle has an accessibility action that moves its row', async () => {
    await launchWithJokes();
    fireEvent(screen.getByLabelText('Reorder A'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveDown' },
    });
    expect(getTitles()).toEqual(['B', 'A', 'C', 'D']);
  });

  test('a failed write returns the row', async () => {
    const services = await launchWithJokes();
    services.databaseFile.failWrites();
    await dropRow('C', 0);
    await press('Not now');
    expect(getTitles()).toEqual(['A', 'B', 'C', 'D']);
  });
});

describe('search', () => {
  const JOKES = {
    'Airport bit': { notes: 'Open on the TSA line.' },
    'ÜBER driver': {},
    'I don’t camp': {},
  };

  test('acceptance check 6: "tsa" finds and highlights "TSA" in the notes', async () => {
    await launchWithJokes(JOKES);
    await search('tsa');
    expect(getTitles()).toEqual(['Airport bit']);
    expect(screen.getByTestId('search-match')).toHaveTextContent('TSA');
  });

  test.each([
    ['über', 'ÜBER driver'],
    ["don't", 'I don’t camp'],
  ])('"%s" finds "%s"', async (term, expected) => {
    await launchWithJokes(JOKES);
    await search(term);
    expect(getTitles()).toEqual([expected]);
  });

  test('results wait for the 200 ms debounce', async () => {
    await launchWithJokes(JOKES);
    await typeText('Search bits', 'tsa');
    await advanceTime(199);
    expect(getTitles()).toHaveLength(3);
  });

  test('no result names the term', async () => {
    await launchWithJokes(JOKES);
    await search('heckler');
    expect(screen.getByText("No bits match 'heckler'")).toBeOnTheScreen();
  });

  test.each([
    ['Solid', 'working', 'No solid bits yet.'],
    ['Working', 'solid', 'No working bits.'],
  ])('an empty %s filter says so', async (filter, status, expected) => {
    await launchWithJokes({ A: { status } });
    await press(filter, 'radio');
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a search and a filter that would hide a new joke are cleared', async () => {
    await launchWithJokes();
    await press('Solid', 'radio');
    await search('B');
    await press('Add joke');
    await typeText('Title', 'New');
    await press('Save');
    expect(getTitles()).toEqual(['New', 'A', 'B', 'C', 'D']);
  });
});
