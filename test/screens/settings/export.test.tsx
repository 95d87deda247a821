import { fireEvent, screen } from '@testing-library/react-native';

import { addJoke, addSetList } from '@/test/support/factories';
import { createDevice, killApp, launchApp, press, typeText } from '@/test/support/launchApp';

import { finishTask, pressAndFinishTask } from './support';

async function openSettings(address = 'test@example.org') {
  const { services } = createDevice((store) => {
    addSetList(store, 'Tuesday mic', [addJoke(store, 'Airport bit', { durationSec: 150 })]);
  });
  await launchApp(services, '/settings');
  await typeText('E-mail address', address);
  return services;
}

test('acceptance check 11: the composer opens with the address and both attachments', async () => {
  const { mail } = await openSettings();
  await pressAndFinishTask('Send');

  expect(mail.messages).toMatchObject([
    {
      recipients: ['test@example.org'],
      attachments: [
        { name: 'jokes.csv', text: expect.stringContaining('Airport bit,working,0:02:30,') },
        { name: 'setlists.txt', text: expect.stringContaining('1. Airport bit (2:30)') },
      ],
    },
  ]);
});

test('acceptance check 11: with no mail account the stated message appears', async () => {
  const { mail } = await openSettings();
  mail.hasAccount = false;
  await pressAndFinishTask('Send');
  expect(screen.getByText('No mail app set up on this device.')).toBeOnTheScreen();
});

test('with no mail account both files can be shared', async () => {
  const { mail, shareSheet } = await openSettings();
  mail.hasAccount = false;
  await pressAndFinishTask('Send');
  await pressAndFinishTask('Share jokes.csv');
  await pressAndFinishTask('Share setlists.txt');
  expect(shareSheet.files.map((file) => file.name)).toEqual(['jokes.csv', 'setlists.txt']);
});

test('an invalid address gets a message and opens nothing', async () => {
  const { mail } = await openSettings('test@example');
  await pressAndFinishTask('Send');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter one address, like name@example.com.');
  expect(mail.messages).toEqual([]);
});

test('the last address is filled in after a restart', async () => {
  const services = await openSettings(' test@example.org ');
  await pressAndFinishTask('Send');
  killApp(services);
  await launchApp(services, '/settings');
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('test@example.org');
});

test('Send shows progress until the composer has closed', async () => {
  await openSettings();
  await press('Send');
  expect(screen.getByRole('button', { name: 'Send' })).toBeBusy();
  await finishTask();
  expect(screen.getByRole('button', { name: 'Send' })).not.toBeBusy();
});

test('a double tap opens one composer', async () => {
  const { mail } = await openSettings();
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await pressAndFinishTask('Send');
  expect(mail.messages).toHaveLength(1);
});

test('the app never claims that mail was sent', async () => {
  await openSettings();
  await pressAndFinishTask('Send');
  expect(screen.queryByText(/\bsent\b/i)).toBeNull();
});

test('a composer that fails to open offers Retry with the same address', async () => {
  const { mail } = await openSettings();
  mail.failsToOpen = true;
  await pressAndFinishTask('Send');
  expect(screen.getByText('Couldn’t create the e-mail')).toBeOnTheScreen();

  mail.failsToOpen = false;
  await pressAndFinishTask('Retry');
  expect(mail.messages).toMatchObject([{ recipients: ['test@example.org'] }]);
});
