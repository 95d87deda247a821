import { screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';

import { advanceTime, launchApp, press, pressSystemBack } from '@/test/support/launchApp';

import {
  emitSystemEvent,
  getScrubber,
  openRecorderScreen,
  startRecording,
  stopRecording,
} from './support';

const DENIED_MESSAGE = 'Microphone access is off. Enable it in Settings or use the timer.';

const denyMicrophone = ({ audio }) => (audio.permission = 'denied');
const getClock = () => screen.getByRole('timer');

describe('before recording', () => {
  test('acceptance check 8: a denied microphone shows the message and Settings', async () => {
    const { audio } = await openRecorderScreen(denyMicrophone);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    await press('Settings');
    expect(audio.settingsOpenCount).toBe(1);
  });

  test('the denied state offers the timer', async () => {
    const { showId } = await openRecorderScreen(denyMicrophone);
    await press('Timer');
    expect(routerScreen).toHavePathname(`/shows/${showId}/timer`);
  });

  test('permission is checked again on return from Settings', async () => {
    const { audio, services } = await openRecorderScreen(denyMicrophone);
    audio.permission = 'granted';
    await emitSystemEvent(() => services.lifecycle.setActive(true));
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  test('the first use explains the prompt until it is answered', async () => {
    let answerPrompt;
    await openRecorderScreen(({ audio }) => {
      audio.promptAnswer = new Promise((resolve) => (answerPrompt = resolve));
    });
    expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();
    await emitSystemEvent(() => answerPrompt(true));
    expect(screen.getByText('Ready')).toBeOnTheScreen();
  });

  test('under 100 MB is refused, and Retry starts once there is space', async () => {
    const { files } = await openRecorderScreen(({ files }) => (files.freeBytes = 99_000_000));
    expect(screen.getByText(/Not enough storage to record/)).toBeOnTheScreen();
    files.freeBytes = 200_000_000;
    await press('Retry');
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  test('a microphone that never becomes ready is reported', async () => {
    await startRecording(20, ({ audio }) => (audio.getPrepareOutcome = () => 'hung'));
    expect(screen.getByText('Couldn’t start recording')).toBeOnTheScreen();
  });

  test('a show that does not exist is not found', async () => {
    await launchApp(undefined, '/shows/missing/record');
    expect(screen.getByText('This show isn’t here.')).toBeOnTheScreen();
  });
});

describe('while recording', () => {
  test('the second tap of a double tap on Start does not stop', async () => {
    const { audio } = await startRecording(0.2);
    await press('Stop');
    expect(audio.isRecording()).toBe(true);
  });

  test('Pause holds the clock and Resume continues it', async () => {
    await startRecording(5);
    await press('Pause');
    await advanceTime(30_000);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    await press('Resume');
    await advanceTime(2000);
    expect(getClock()).toHaveTextContent('0:07');
  });

  test('a call shows the interruption, and both sides end up in one recording', async () => {
    const { audio } = await startRecording(60);
    await emitSystemEvent(audio.beginInterruption);
    await advanceTime(19_900);
    expect(screen.getByText('Paused — interrupted')).toBeOnTheScreen();
    await emitSystemEvent(audio.endInterruption);
    await advanceTime(30_100);
    await stopRecording();
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 1:30' });
  });

  test('Resume during a call says why it cannot', async () => {
    const { audio } = await startRecording(5);
    await emitSystemEvent(audio.beginInterruption);
    await press('Resume');
    expect(screen.getByText(/A call or another app may be using it/)).toBeOnTheScreen();
  });

  test('10 s of silence shows a warning and keeps recording', async () => {
    await startRecording(12, ({ audio }) => (audio.getLevelDb = () => -160));
    expect(screen.getByText('No sound detected')).toBeOnTheScreen();
    expect(getClock()).toHaveTextContent('0:12');
  });

  test('without background recording the user is asked to keep the app open', async () => {
    await startRecording(1, ({ audio }) => {
      audio.getPrepareOutcome = ({ allowsBackground }) => (allowsBackground ? 'rejected' : 'ready');
    });
    expect(screen.getByText('Keep Tightset open while recording.')).toBeOnTheScreen();
  });

  test('low storage stops, saves and says why', async () => {
    const { files } = await startRecording(5);
    files.freeBytes = 10_000_000;
    await advanceTime(2000);
    expect(
      screen.getByText('Recording stopped at 0:06 because storage is almost full.'),
    ).toBeOnTheScreen();
  });
});

describe.each([
  ['Close', () => press('Close')],
  ['the system back', pressSystemBack],
])('leaving with %s', (_, leave) => {
  test('asks, and keeps recording behind the question', async () => {
    await startRecording(5);
    await leave();
    expect(screen.getByText('Stop and save?')).toBeOnTheScreen();
    await advanceTime(3000);
    await press('Keep recording');
    expect(getClock()).toHaveTextContent('0:08');
  });

  test('saves and returns to the show on "Stop and save"', async () => {
    await startRecording(5);
    await leave();
    await press('Stop and save');
    expect(getScrubber()).toHaveAccessibilityValue({ text: '0:00 of 0:05' });
  });

  test('does not ask before Start', async () => {
    const { showId } = await openRecorderScreen();
    await leave();
    expect(routerScreen).toHavePathname(`/shows/${showId}`);
  });
});

test('a recording that stops by itself withdraws the question', async () => {
  const { audio } = await startRecording(5);
  await press('Close');
  await emitSystemEvent(audio.pressNotificationStop);
  expect(screen.queryByText('Stop and save?')).toBeNull();
});
