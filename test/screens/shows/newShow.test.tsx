import { act, fireEvent, screen } from '@testing-library/react-native';

import { addSetList, addShow } from '@/test/support/factories';
import {
  createDevice,
  launchApp,
  press,
  pressSystemBack,
  typeText,
} from '@/test/support/launchApp';

import { addTuesdayMic, readShows } from './fixtures';

async function openEditor(seed = (store) => undefined) {
  const { services } = createDevice((store) => {
    addTuesdayMic(store);
    seed(store);
  });
  await launchApp(services, '/shows');
  await press('Add show');
  return services;
}

async function chooseSetList(name) {
  await press(/^Set list, /);
  await press(name, 'radio');
}

test('acceptance check 7: a show at a new venue has its venue, city, state and jokes', async () => {
  await openEditor();
  await typeText('Venue', 'Corner Tap');
  await typeText('City', 'Austin');
  await typeText('State', 'TX');
  await chooseSetList(/^Tuesday mic/);
  await press('Save');

  expect(screen.getByRole('heading', { name: 'Corner Tap' })).toBeOnTheScreen();
  expect(screen.getByText('Austin, TX')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1. Airport bit, Working, 2:30' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '2. Self-checkout, Solid, 1:45' })).toBeOnTheScreen();
});

test('going back from a new show leads to the list, which has it', async () => {
  await openEditor();
  await typeText('Venue', 'Corner Tap');
  await press('Save');
  await pressSystemBack();
  expect(screen.getByTestId('show-row')).toHaveTextContent(/Corner Tap/);
});

test('a second tap on Save logs no second show', async () => {
  const services = await openEditor();
  await typeText('Venue', 'Corner Tap');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await press('Save');
  expect(readShows(services)).toHaveLength(1);
});

test('a failed save keeps the input, and Retry saves it', async () => {
  const services = await openEditor();
  await typeText('Venue', 'Corner Tap');
  services.databaseFile.failWrites(1);
  await press('Save');
  expect(services.databaseFile.getAll('SELECT * FROM venue')).toEqual([]);

  services.databaseFile.allowWrites();
  await press('Retry');
  expect(screen.getByRole('heading', { name: 'Corner Tap' })).toBeOnTheScreen();
});

test.each([
  ['Close', () => press('Close')],
  ['Cancel', () => press('Cancel')],
  ['the system back', pressSystemBack],
])('leaving by %s asks before discarding input', async (_name, leave) => {
  await openEditor();
  await typeText('Notes', 'Up fourth');
  await leave();
  await press('Keep editing');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Up fourth');
});

test('a picked date is saved', async () => {
  const { dateTimePicker } = await openEditor();
  await typeText('Venue', 'Corner Tap');
  await press(/^Date, /);
  await act(async () => dateTimePicker.requests[0].onChange(new Date(2026, 6, 4, 20, 15)));
  await press('Save');
  expect(screen.getByText('Sat, Jul 4, 2026 · 8:15 PM')).toBeOnTheScreen();
});

describe('bad input', () => {
  test('a blank venue blocks Save', async () => {
    const services = await openEditor();
    await typeText('Venue', '   ');
    await press('Save');
    expect(screen.getByRole('alert', { name: 'Enter a venue name.' })).toBeOnTheScreen();
    expect(readShows(services)).toEqual([]);
  });

  test('a venue name past its limit shows a counter and blocks Save', async () => {
    const services = await openEditor();
    await typeText('Venue', '🎤'.repeat(101));
    await press('Save');
    expect(screen.getByText('101 / 100')).toBeOnTheScreen();
    expect(readShows(services)).toEqual([]);
  });

  test.each(['five', '-5', '1.5'])('a slot of "%s" minutes blocks Save', async (text) => {
    const services = await openEditor();
    await typeText('Venue', 'Corner Tap');
    await typeText('Slot minutes', text);
    await press('Save');
    expect(screen.getByText('Check the slot')).toBeOnTheScreen();
    await press('OK');
    expect(screen.getByRole('alert', { name: /^Use whole numbers only/ })).toBeOnTheScreen();
    expect(readShows(services)).toEqual([]);
  });
});

describe('the venue', () => {
  test('a recent venue is one tap', async () => {
    await openEditor(addShow);
    await press('The Back Room', 'radio');
    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('The Back Room');
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Austin');
    expect(screen.getByLabelText('State')).toHaveDisplayValue('TX');
  });

  test('choosing a venue clears the missing-venue error', async () => {
    await openEditor(addShow);
    await press('Save');
    await press('The Back Room', 'radio');
    expect(screen.queryByText('Enter a venue name.')).toBeNull();
  });

  test('any saved venue can be found by its city', async () => {
    await openEditor((store) => {
      for (let number = 1; number <= 30; number++)
        addShow(store, { venue: { name: `Club ${number}`, city: `Town ${number}`, region: '' } });
    });
    await press('Saved venues');
    await typeText('Search venues', 'town 27');
    await press('Club 27, Town 27', 'radio');
    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Club 27');
  });

  test('a saved venue typed in another case is linked and not edited', async () => {
    const services = await openEditor(addShow);
    const venuesBefore = services.databaseFile.getAll('SELECT * FROM venue');
    await typeText('Venue', ' the  back room');
    await typeText('City', 'AUSTIN');
    await typeText('State', 'tx');
    await press('Save');
    expect(readShows(services)).toHaveLength(2);
    expect(services.databaseFile.getAll('SELECT * FROM venue')).toEqual(venuesBefore);
  });
});

describe('choosing a set list', () => {
  test('fills an empty slot from its target', async () => {
    await openEditor();
    await chooseSetList(/^Tuesday mic/);
    expect(screen.getByLabelText('Slot minutes')).toHaveDisplayValue('5');
  });

  test('keeps a slot that is already set', async () => {
    await openEditor((store) => addSetList(store, 'Clean ten', [], 600));
    await press('7 min', 'radio');
    await chooseSetList(/^Clean ten/);
    expect(screen.getByLabelText('Slot minutes')).toHaveDisplayValue('7');
  });
});
