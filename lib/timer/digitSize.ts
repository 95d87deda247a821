/** The metrics of Nunito Sans ExtraBold, in em. */
const DIGIT_WIDTH = 0.6;
const COLON_WIDTH = 0.26;
export const FONT_LINE_HEIGHT = 1.364;

/** The height that the digits are given, in em: their cap height of 0.705 and a margin. */
export const DIGIT_BOX_HEIGHT = 0.9;

/** Returns the largest font size at which `time` fits. It depends on the format, not on the digits. */
export function getDigitFontSize(time: string, maxWidth: number, maxHeight: number): number {
  const colonCount = time.split(':').length - 1;
  const width = (time.length - colonCount) * DIGIT_WIDTH + colonCount * COLON_WIDTH;
  return Math.max(Math.floor(Math.min(maxWidth / width, maxHeight / DIGIT_BOX_HEIGHT)), 1);
}
