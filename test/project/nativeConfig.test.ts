import { execFileSync } from 'node:child_process';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

let infoPlist;
let manifest;

// Runs every config plugin as `expo prebuild` would for a release, without writing a file.
beforeAll(() => {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, APP_VARIANT: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  const { ios, android } = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

describe('Info.plist', () => {
  test('explains the microphone, and asks for nothing else', () => {
    expect(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSMicrophoneUsageDescription', expect.stringContaining('record your sets')],
    ]);
  });

  test('allows audio in the background', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });
});

describe('AndroidManifest.xml', () => {
  test('asks only for what recording and vibration need', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('blocks the network, overlays and shared storage, which libraries would add', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares one private foreground service, for the microphone', () => {
    expect(manifest.application[0].service.map(({ $ }) => $)).toEqual([
      {
        'android:name': 'expo.modules.audio.service.AudioRecordingService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'microphone',
      },
    ]);
  });

  test('allows backup, under our rules', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });
});
