import fc from 'fast-check';

import { APP_VERSION } from '@/lib/appVersion';
import { appendCrashReport, MAX_REPORT_COUNT, readCrashReports } from '@/lib/crashReports/crashLog';
import { createFakeSharingServices } from '@/test/fakes/sharing';

function logError(error) {
  const { crashLogFile } = createFakeSharingServices();
  appendCrashReport(crashLogFile, error, 0);
  return crashLogFile.read();
}

function createError(message, ...frames) {
  const stack = [`TypeError: ${message}`, ...frames.map((frame) => `    at ${frame}`)].join('\n');
  return Object.assign(new TypeError(message), { stack });
}

test('a report has the time, the version, the error type and the frames', () => {
  const error = createError('Airport bit', 'JokeRow (address at index.android.bundle:1:4821)');
  expect(logError(error)).toBe(
    `1970-01-01T00:00:00.000Z Tightset ${APP_VERSION}\nTypeError\n  at JokeRow (index.android.bundle:1:4821)`,
  );
});

test.each([
  [
    '?anon_0_ (address at /var/Bundle/My App.app/main.jsbundle:1:77)',
    '?anon_0_ (main.jsbundle:1:77)',
  ],
  ['save (http://127.0.0.1:8081/index.bundle?platform=ios:12:3)', 'save (index.bundle:12:3)'],
  ['http://127.0.0.1/static/index-1f.js:4:56', 'anonymous (index-1f.js:4:56)'],
])('the frame %s loses its directories and parameters', (frame, expected) => {
  expect(logError(createError('', frame)).split('\n').at(-1)).toBe(`  at ${expected}`);
});

test('no message reaches the log, even one with lines that look like frames', () => {
  const line = fc.oneof(fc.string(), fc.constant('    at airport (gate.b:9:30)'));
  const frame = 'render (main.jsbundle:1:2)';
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(logError(createError(lines.join('\n'), frame))).toBe(logError(createError('', frame)));
    }),
  );
});

test.each([
  ['a thrown string', 'Airport bit'],
  ['a thrown object', { name: 'Airport', stack: '\n    at Airport (a.js:1:1)' }],
  ['an error name', Object.assign(createError(''), { name: 'Airport bit' })],
])('text in %s does not reach the log', (_case, error) => {
  expect(logError(error)).toMatch(/\n(Thrown string|Thrown object|Error)$/);
});

test('only the newest reports are kept', () => {
  const { crashLogFile } = createFakeSharingServices();
  for (let nowMs = 0; nowMs <= MAX_REPORT_COUNT; nowMs += 1) {
    appendCrashReport(crashLogFile, createError(''), nowMs);
  }
  const reports = readCrashReports(crashLogFile);
  expect(reports).toHaveLength(MAX_REPORT_COUNT);
  expect(reports[0]).toContain('00:00:00.001Z');
});

test('a log that cannot be read or written raises no second error', () => {
  const throwError = () => {
    throw new Error('No space left on device');
  };
  const file = { read: throwError, write: throwError, delete: throwError };
  expect(() => appendCrashReport(file, createError(''), 0)).not.toThrow();
});
