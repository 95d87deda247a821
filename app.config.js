const { version } = require('./package.json');

const BRAND_BACKGROUND = '#2B1233';

/** A debug build needs these to reach the dev server. A release build is made without them. */
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tightset',
  slug: 'tightset',
  scheme: 'tightset',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.tightset',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.tightset',
    adaptiveIcon: {
      backgroundColor: BRAND_BACKGROUND,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // The leave guards depend on the classic back event.
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      ...(isDevelopmentBuild ? [] : NETWORK_PERMISSIONS),
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFF7EE',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#17121A' },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission:
          'Tightset uses the microphone to record your sets. Recordings stay on this phone.',
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    './plugins/withAudioExcludedFromBackup',
    'expo-mail-composer',
    // Without scene support, a build from Xcode 27 is reported to crash at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
};
