import { fireEvent, screen } from '@testing-library/react-native';

import { COLORS } from '@/lib/design/colors';
import { addSetList } from '@/test/support/factories';
import {
  advanceTime,
  createDevice,
  launchApp,
  press,
  pressSystemBack,
  restartApp,
  typeText,
} from '@/test/support/launchApp';
import { dropRow, getRowLabels } from '@/test/support/rows';

import { openEditor } from './openEditor';

const getRows = () => getRowLabels('set-list-row');
const getNames = () => getRows().map((label) => label.split(' · ')[0]);

describe('the list', () => {
  const launchWithoutData = () => launchApp(undefined, '/set-lists');

  test('has an empty state', async () => {
    await launchWithoutData();
    expect(screen.getByText('No set lists yet.')).toBeOnTheScreen();
  });

  test('numbers new set lists', async () => {
    await launchWithoutData();
    for (const label of ['Add set list', 'Back', 'Add set list', 'Back']) await press(label);
    expect(getNames()).toEqual(['Set list 2', 'Set list 1']);
  });

  test('adds one set list on a double tap', async () => {
    const services = await launchWithoutData();
    const addButton = screen.getByRole('button', { name: 'Add set list' });
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await advanceTime();
    expect(services.databaseFile.getAll('SELECT name FROM setList')).toEqual([
      { name: 'Set list 1' },
    ]);
  });

  test('reorders', async () => {
    const { services } = createDevice((store) =>
      ['A', 'B'].forEach((name) => addSetList(store, name)),
    );
    await launchApp(services, '/set-lists');
    await dropRow('B', 0);
    expect(getNames()).toEqual(['B', 'A']);
  });
});

describe('the target', () => {
  test('acceptance check 4: 4:00 turns the total red and shows "+0:15 over"', async () => {
    await openEditor(['Airport', 'Checkout', 'Landlord']);
    await press('Set target');
    await typeText('Target minutes', '4');
    await press('Done');
    expect(screen.getByTestId('set-list-total')).toHaveStyle({ color: COLORS.light.error });
    expect(screen.getByText('+0:15 over')).toBeOnTheScreen();
  });

  test('is not exceeded by an equal total', async () => {
    await openEditor(['Airport'], 150);
    expect(screen.getByTestId('set-list-total')).toHaveStyle({ color: COLORS.light.onSurface });
  });

  test('can be picked from the presets', async () => {
    await openEditor(['Airport', 'Checkout']);
    await press('Set target');
    await press('5 min', 'radio');
    await press('Done');
    expect(screen.getByText('0:45 left')).toBeOnTheScreen();
  });

  test('is removed by 0', async () => {
    await openEditor([], 240);
    await press('Target 4:00');
    await typeText('Target minutes', '0');
    await press('Done');
    expect(screen.getByRole('button', { name: 'Set target' })).toBeOnTheScreen();
  });

  test('cannot be saved when it is not a number', async () => {
    await openEditor();
    await press('Set target');
    await typeText('Target minutes', 'five');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('the name', () => {
  test('acceptance check 12: the system back returns to the list with the changes saved', async () => {
    await openEditor();
    await press('Add Airport to end');
    await typeText('Set list name', 'Friday late');
    await pressSystemBack();
    expect(getRows()).toEqual(['Friday late · 2:30 · 1 joke']);
  });

  test('survives a kill while it is being typed', async () => {
    const { services } = await openEditor();
    await typeText('Set list name', 'Friday late');
    await restartApp(services);
    await press('Set Lists', 'tab');
    expect(getNames()).toEqual(['Friday late']);
  });

  test('reverts when it is erased', async () => {
    await openEditor();
    for (const text of ['Tu', 'T', '']) await typeText('Set list name', text);
    await press('Back');
    expect(getNames()).toEqual(['Tuesday mic']);
  });

  test('shows a counter past its limit', async () => {
    await openEditor();
    await typeText('Set list name', 'a'.repeat(81));
    expect(screen.getByText(/^81 \/ 80/)).toBeOnTheScreen();
  });

  test('is not dropped without a question when it is too long', async () => {
    await openEditor();
    await typeText('Set list name', 'a'.repeat(81));
    await pressSystemBack();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  test('duplicates the jokes and the target', async () => {
    await openEditor(['Airport'], 300);
    for (const label of ['More', 'Duplicate', 'Back']) await press(label);
    expect(getRows()).toEqual([
      'Tuesday mic copy · 2:30 · 1 joke · target 5:00',
      'Tuesday mic · 2:30 · 1 joke · target 5:00',
    ]);
  });

  test('deletes after a confirmation', async () => {
    await openEditor(['Airport']);
    for (const label of ['More', 'Delete', 'Delete']) await press(label);
    expect(screen.getByText('No set lists yet.')).toBeOnTheScreen();
  });
});
