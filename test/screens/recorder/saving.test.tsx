import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, killApp, launchApp, press, restartApp } from '@/test/support/launchApp';

import { getScrubber, startRecording, stopRecording } from './support';

describe('stopping', () => {
  test('acceptance check 9: 10 s of recording is listed and plays back', async () => {
    await startRecording(10);
    await stopRecording();
    expect(screen.getByText('Recording saved')).toBeOnTheScreen();
    await press('Play');
    await advanceTime(3000);
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:03 of 0:10' });
  });

  test('a double tap saves one recording', async () => {
    const { getRecordingRows } = await startRecording(5);
    const stopButton = screen.getByRole('button', { name: 'Stop' });
    fireEvent.press(stopButton);
    fireEvent.press(stopButton);
    await advanceTime(100);
    expect(getRecordingRows()).toHaveLength(1);
  });

  test('shows progress, and stays open until the save ends', async () => {
    const { audio } = await startRecording(1, ({ audio }) => (audio.skippedMs = 600_000));
    jest.spyOn(audio, 'createPlayer').mockReturnValue({ release() {} });
    await stopRecording();
    await press('Close');
    expect(screen.getByRole('progressbar', { name: 'Saving' })).toHaveAccessibilityValue({
      now: 100,
    });
  });

  test('a file shorter than the clock is listed at its true length, and the user is told', async () => {
    const { audio } = await startRecording(4);
    audio.writesAudio = false;
    await advanceTime(6000);
    await stopRecording();
    expect(
      screen.getByText('The phone captured only 0:04 of the 0:10 you recorded.'),
    ).toBeOnTheScreen();
    await press('OK');
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:04' });
  });
});

describe('a failed save', () => {
  async function failSave() {
    const context = await startRecording(5);
    context.services.databaseFile.failWrites();
    await stopRecording();
    expect(screen.getByText('Recording not saved yet')).toBeOnTheScreen();
    context.services.databaseFile.allowWrites();
    return context;
  }

  test('can be retried', async () => {
    await failSave();
    await press('Retry');
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:05' });
  });

  test('can be retried later from the show', async () => {
    await failSave();
    await press('Not now');
    await press('Save recording');
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:05' });
  });

  test('does not block the next recording', async () => {
    await failSave();
    await press('Not now');
    await press('Record');
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('is finished by the next launch', async () => {
    const { services, getRecordingRows } = await failSave();
    await restartApp(services);
    expect(getRecordingRows()).toMatchObject([{ durationSec: 5 }]);
  });
});

test('a kill at 90 s gives a playable 1:30 recording at the next launch', async () => {
  const { services, audio, showId } = await startRecording(90);
  audio.kill();
  killApp(services);
  await launchApp(services, `/shows/${showId}`);
  await advanceTime(100);

  expect(
    screen.getByText(/1:30 of audio is now with your show at The Back Room/),
  ).toBeOnTheScreen();
  await press('OK');
  await press('Play');
  await advanceTime(2000);
  expect(getScrubber()).toHaveAccessibilityValue({ text: '0:02 of 1:30' });
});
