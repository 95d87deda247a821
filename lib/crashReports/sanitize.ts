// An error's message can quote the user's text, so only what matches these patterns is logged.
const ERROR_TYPE = /^\w*(Error|Exception)$/;
const FRAME =
  /^ +at (?:(?:async |new )?(?<functionName>[\w$.<>?]+) \()?(?:address at )?(?:.*\/)?(?<fileName>[\w.-]+)(?:[?&]\S*)?(?<position>:\d+:\d+)\)?$/;

const MAX_FRAME_COUNT = 30;

export function getErrorType(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  return ERROR_TYPE.test(error.name) ? error.name : 'Error';
}

/** Returns frames as "function (file:line:column)", without directories or URL parameters. */
export function getStackFrames(error: unknown): string[] {
  if (!(error instanceof Error)) return [];
  // A stack starts with the message, whose lines may look like frames.
  const messageLineCount = error.message.split('\n').length;
  return (error.stack ?? '')
    .split('\n')
    .slice(messageLineCount)
    .flatMap((line) => {
      const { functionName = 'anonymous', fileName, position } = FRAME.exec(line)?.groups ?? {};
      return fileName ? `${functionName} (${fileName}${position})` : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}
