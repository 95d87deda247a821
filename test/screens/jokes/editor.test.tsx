import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { addJoke, addSetList } from '@/test/support/factories';
import {
  advanceTime,
  createDevice,
  launchApp,
  press,
  pressSystemBack,
  typeText,
} from '@/test/support/launchApp';
import { getRowLabels } from '@/test/support/rows';

async function openNewJoke() {
  const services = await launchApp();
  await press('Add joke');
  return services;
}

async function openSavedJoke() {
  const { services } = createDevice((store) => {
    const id = addJoke(store, 'Airport bit', { durationSec: 150 });
    addSetList(store, 'Tuesday mic', [id]);
  });
  await launchApp(services);
  await press(/^Airport bit/);
  return services;
}

test('a new joke opens with the title focused', async () => {
  await openNewJoke();
  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', true);
});

test('an edit shows in the list', async () => {
  await openSavedJoke();
  await press('Solid', 'radio');
  await press('Increase seconds');
  await press('Save');
  expect(getRowLabels('joke-row')).toEqual(['Airport bit, Solid, 2:31']);
});

test('a double tap on Save adds one joke', async () => {
  await openNewJoke();
  await typeText('Title', 'Once');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(getRowLabels('joke-row')).toEqual(['Once, Working, no time set']);
});

test('a stepper repeats until it is released', async () => {
  await openNewJoke();
  const button = screen.getByRole('button', { name: 'Increase seconds' });
  fireEvent(button, 'longPress');
  for (let stepCount = 0; stepCount < 4; stepCount += 1) await advanceTime(80);
  fireEvent(button, 'pressOut');
  await advanceTime(1000);
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('5');
});

test('90 seconds clamps to 59', async () => {
  await openNewJoke();
  await typeText('Seconds', '90');
  expect(screen.getByLabelText('Seconds')).toHaveDisplayValue('59');
});

describe('bad input', () => {
  test.each([
    ['Title', '   ', 'Give this bit a title.'],
    ['Title', 'a'.repeat(121), 'The title can be 120 characters at most.'],
    ['Minutes', '1.5', 'Use whole numbers only, like 2 or 30.'],
    ['Notes', 'a'.repeat(20_001), 'Notes can be 20,000 characters at most.'],
  ])(
    'in %s blocks Save with a message and stays in the field (case %#)',
    async (label, text, message) => {
      await openSavedJoke();
      await typeText(label, text);
      await press('Save');
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    },
  );

  test('is announced by a live region on Android, and explicitly on iOS', async () => {
    await openNewJoke();
    await press('Save');
    const announcements = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(screen.getByText('Give this bit a title.')).toHaveProp('aria-live', 'polite');
    expect(announcements.includes('Give this bit a title.')).toBe(Platform.OS === 'ios');
  });

  test('text past its limit shows a counter', async () => {
    await openNewJoke();
    await typeText('Title', '🎤'.repeat(121));
    expect(screen.getByText('121 / 120')).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function failSave() {
    const services = await openNewJoke();
    await typeText('Title', 'Keep me');
    services.databaseFile.failWrites();
    await press('Save');
    services.databaseFile.allowWrites();
  }

  test('keeps the input', async () => {
    await failSave();
    await press('Not now');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Keep me');
  });

  test('succeeds on Retry', async () => {
    await failSave();
    await press('Retry');
    expect(getRowLabels('joke-row')).toEqual(['Keep me, Working, no time set']);
  });
});

describe('leaving', () => {
  test.each([
    ['Close', () => press('Close')],
    ['Cancel', () => press('Cancel')],
    ['the system back', pressSystemBack],
  ])('by %s with changes asks first', async (_name, leave) => {
    await openSavedJoke();
    await typeText('Notes', 'New tag');
    await leave();
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('without changes does not ask', async () => {
    await openSavedJoke();
    await press('Cancel');
    expect(screen.getByRole('heading', { name: 'Jokes' })).toBeOnTheScreen();
  });

  test('Discard leaves the joke as it was', async () => {
    await openSavedJoke();
    await typeText('Title', 'Changed');
    await press('Cancel');
    await press('Discard');
    expect(getRowLabels('joke-row')).toEqual(['Airport bit, Working, 2:30']);
  });

  test('dismissing the question keeps the changes', async () => {
    await openSavedJoke();
    await typeText('Title', 'Changed');
    await press('Cancel');
    fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Changed');
  });
});

describe('deleting', () => {
  test('the warning names the set lists that use the joke', async () => {
    await openSavedJoke();
    await press('Delete');
    expect(screen.getByText(/will be removed from “Tuesday mic”/)).toBeOnTheScreen();
  });

  test('a confirmed delete removes the joke', async () => {
    await openSavedJoke();
    await press('Delete');
    await press('Delete');
    expect(screen.getByText('No jokes yet. Add your first bit.')).toBeOnTheScreen();
  });
});
