import concurrently from 'concurrently';

const PHONE_PORT = process.env.PHONE_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

// Offline, Expo does not contact its servers; the app needs nothing from them.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none' };

console.log(`Browser preview: http://localhost:${PREVIEW_PORT}`);
console.log(`With demo data:  http://localhost:${PREVIEW_PORT}/?seed=demo`);

const { result } = concurrently(
  [
    // Raw output keeps the terminal, which Expo needs in order to print the QR code.
    { name: 'phone', command: `expo start --port ${PHONE_PORT}`, env, raw: true },
    {
      name: 'preview',
      command: `expo start --web --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { ...env, EXPO_UNSTABLE_HEADLESS: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);
result.catch(() => (process.exitCode = 1));
