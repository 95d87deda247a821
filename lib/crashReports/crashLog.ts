import { APP_VERSION } from '@/lib/appVersion';
import type { CrashLogFile, MailMessage } from '@/lib/services/sharing';

import { getErrorType, getStackFrames } from './sanitize';

export const MAX_REPORT_COUNT = 20;

const REPORT_SEPARATOR = '\n\n';

/** Returns the reports, oldest first. An unreadable file counts as empty. */
export function readCrashReports(file: CrashLogFile): string[] {
  try {
    return file.read().split(REPORT_SEPARATOR).filter(Boolean);
  } catch {
    return [];
  }
}

/** Appends a report of `error` and drops the oldest beyond MAX_REPORT_COUNT. Never throws. */
export function appendCrashReport(file: CrashLogFile, error: unknown, nowMs: number): void {
  try {
    const report = [
      `${new Date(nowMs).toISOString()} Tightset ${APP_VERSION}`,
      getErrorType(error),
      ...getStackFrames(error).map((frame) => `  at ${frame}`),
    ].join('\n');
    const reports = [...readCrashReports(file), report].slice(-MAX_REPORT_COUNT);
    file.write(reports.join(REPORT_SEPARATOR));
  } catch {
    // This runs inside error handlers, where a second error would replace the first.
  }
}

export function createCrashLogMessage(reports: readonly string[]): MailMessage {
  return {
    recipients: [],
    subject: `Tightset ${APP_VERSION} crash log`,
    body: 'The attached log lists error types and where in the app they happened. It holds nothing that was typed into Tightset.',
    attachments: [
      { name: 'crash-log.txt', mimeType: 'text/plain', text: reports.join(REPORT_SEPARATOR) },
    ],
  };
}
