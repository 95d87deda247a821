import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, killApp, launchApp, press } from '@/test/support/launchApp';

import { emitSystemEvent, getScrubber, openShow, startRecording, stopRecording } from './support';

const getSlider = () => screen.getByTestId('scrubber', { includeHiddenElements: true });

async function openShowWithRecording() {
  const context = await startRecording(1, ({ audio }) => (audio.skippedMs = 59_000));
  await stopRecording();
  return {
    ...context,
    getOpenPlayers: () => context.audio.players.filter(({ isReleased }) => !isReleased),
  };
}

async function reopenShow({ services, showId }) {
  killApp(services);
  await launchApp(services, `/shows/${showId}`);
}

test('a show without recordings says how to make one', async () => {
  await openShow();
  expect(screen.getByText(/No recordings yet/)).toBeOnTheScreen();
});

test('Pause holds the position', async () => {
  await openShowWithRecording();
  await press('Play');
  await advanceTime(4000);
  await press('Pause');
  await advanceTime(4000);
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:04 of 1:00' });
});

test('the skip buttons move by 10 s', async () => {
  await openShowWithRecording();
  await press('Forward 10 seconds');
  await press('Forward 10 seconds');
  await press('Rewind 10 seconds');
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:10 of 1:00' });
});

test('the scrubber follows the finger while playing, and seeks on release', async () => {
  const { getOpenPlayers } = await openShowWithRecording();
  await press('Play');
  fireEvent(getSlider(), 'slidingStart', 0);
  fireEvent(getSlider(), 'valueChange', 42);
  await advanceTime(2000);
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:42 of 1:00' });
  fireEvent(getSlider(), 'slidingComplete', 42);
  await advanceTime();
  expect(getOpenPlayers()).toMatchObject([{ positionSec: 42, isPlaying: true }]);
});

test('a screen reader can adjust the scrubber', async () => {
  await openShowWithRecording();
  fireEvent(getScrubber(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:10 of 1:00' });
});

test('the speed applies to playback', async () => {
  await openShowWithRecording();
  await press('Speed 1×');
  await press('Speed 1.5×');
  await press('Play');
  await advanceTime(5000);
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:10 of 1:00' });
});

test('playing a second recording pauses the first', async () => {
  const { getOpenPlayers, getRecordingRows } = await openShowWithRecording();
  await press('Record');
  await press('Start');
  await advanceTime(5000);
  await stopRecording();
  fireEvent.press(screen.getAllByRole('button', { name: 'Play' })[0]);
  await advanceTime();
  await press('Play');
  expect(getOpenPlayers()).toMatchObject([{ fileUri: getRecordingRows()[1].fileUri }]);
});

test('opening the recorder releases the player', async () => {
  const { getOpenPlayers } = await openShowWithRecording();
  await press('Play');
  await press('Record');
  expect(getOpenPlayers()).toEqual([]);
});

test('leaving the app releases the player', async () => {
  const { services, getOpenPlayers } = await openShowWithRecording();
  await press('Play');
  await emitSystemEvent(() => services.lifecycle.setActive(false));
  expect(getOpenPlayers()).toEqual([]);
});

test('a damaged file says that it cannot be played', async () => {
  const { files } = await openShowWithRecording();
  files.setBytes(files.listUris()[0], new Uint8Array(100));
  await press('Play');
  expect(screen.getByText('This recording couldn’t be played.')).toBeOnTheScreen();
});

test('a missing file says so and can be deleted', async () => {
  const context = await openShowWithRecording();
  context.files.delete(context.files.listUris()[0]);
  await reopenShow(context);
  expect(screen.getByText('Audio file not on this phone')).toBeOnTheScreen();
  await press('Delete recording');
  await press('Delete');
  expect(context.getRecordingRows()).toEqual([]);
});

describe('deleting', () => {
  test('asks first', async () => {
    const { getRecordingRows } = await openShowWithRecording();
    await press('Delete recording');
    await press('Cancel');
    expect(getRecordingRows()).toHaveLength(1);
  });

  test('removes the row and the file', async () => {
    const { files, getRecordingRows } = await openShowWithRecording();
    await press('Delete recording');
    await press('Delete');
    expect([getRecordingRows(), files.listUris()]).toEqual([[], []]);
  });

  test('keeps the file and offers Retry if the row cannot be deleted', async () => {
    const { services, files } = await openShowWithRecording();
    services.databaseFile.failWrites();
    await press('Delete recording');
    await press('Delete');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(files.listUris()).toHaveLength(1);
  });
});

test('deleting the show removes its audio files', async () => {
  const { files } = await openShowWithRecording();
  await press('Edit show');
  await press('Delete show');
  await press('Delete');
  expect(files.listUris()).toEqual([]);
});
