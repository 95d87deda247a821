import { act, fireEvent, screen } from '@testing-library/react-native';

import { addJoke } from '@/test/support/factories';
import {
  advanceTime,
  createDevice,
  launchApp,
  press,
  restartApp,
  typeText,
} from '@/test/support/launchApp';

const OFFER = 'Pick up where you left off?';

async function typeDraft() {
  const { services } = createDevice((store) => void addJoke(store, 'Airport bit'));
  await launchApp(services);
  await press('Add joke');
  await typeText('Title', 'Night bus');
  await typeText('Notes', 'The driver knows my name.');
  await advanceTime(500);
  return services;
}

test('a draft survives a kill', async () => {
  await restartApp(await typeDraft());
  await press('Open draft');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('The driver knows my name.');
});

test('the last keystroke is stored when the app leaves the foreground', async () => {
  const services = await typeDraft();
  await typeText('Title', 'Night bus home');
  act(() => services.lifecycle.setActive(false));
  await restartApp(services);
  await press('Open draft');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night bus home');
});

test('a recovered draft is guarded like any unsaved change', async () => {
  await restartApp(await typeDraft());
  await press('Open draft');
  await press('Cancel');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a dismissed offer keeps its draft while another joke is edited', async () => {
  await restartApp(await typeDraft());
  fireEvent.press(screen.getByTestId('backdrop', { includeHiddenElements: true }));
  await press(/^Airport bit/);
  await typeText('Notes', 'Another edit');
  await advanceTime(500);
  await press('Save');
  await press('Add joke');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Night bus');
});

test.each([[['Save']], [['Cancel', 'Discard']]])('no draft is offered after %j', async (labels) => {
  const services = await typeDraft();
  for (const label of labels) await press(label);
  await advanceTime(1000);
  await restartApp(services);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a discarded draft is not offered again', async () => {
  const services = await typeDraft();
  await restartApp(services);
  await press('Discard draft');
  await restartApp(services);
  expect(screen.queryByText(OFFER)).toBeNull();
});

test('a draft that cannot be stored is reported', async () => {
  const services = await typeDraft();
  services.databaseFile.failWrites();
  await typeText('Title', 'Night bus home');
  await advanceTime(500);
  expect(screen.getByText(/Couldn’t keep a draft/)).toBeOnTheScreen();
});
