import { COLORS, TIMER_COLORS } from '../colors';

const GROUNDS = ['background', 'surface', 'surfaceVariant'];

/** Each text role, with the roles that it is drawn on. */
const PAIRS = Object.entries({
  onSurface: [...GROUNDS, 'primaryContainer', 'workingContainer', 'errorContainer'],
  onSurfaceVariant: [...GROUNDS, 'primaryContainer'],
  primary: [...GROUNDS, 'primaryContainer'],
  onPrimary: ['primary'],
  solid: [...GROUNDS, 'solidContainer'],
  working: [...GROUNDS, 'workingContainer'],
  error: [...GROUNDS, 'errorContainer'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
}).flatMap(([text, grounds]) => grounds.map((ground) => [text, ground]));

/** Relative luminance and contrast ratio as WCAG 2 defines them. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s scheme', (_scheme, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of 4.5 or more', (text, ground) => {
    expect(getContrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});

describe.each(Object.entries(TIMER_COLORS))('timer phase %s', (_phase, colors) => {
  test.each(['background', 'control'])('text on %s has a contrast of 4.5 or more', (ground) => {
    expect(getContrast(colors.foreground, colors[ground])).toBeGreaterThanOrEqual(4.5);
  });
});
