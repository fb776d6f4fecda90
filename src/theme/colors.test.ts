import { colorsByScheme, tileColors } from './colors';
import { getToneColors } from './tones';

const MIN_TEXT_CONTRAST = 4.5;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textPlaceholder',
  'accentText',
  'error',
  'warning',
  'success',
  'info',
];
const TONES = ['accent', 'neutral', 'info', 'success', 'warning', 'error'];

const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((foreground) =>
    ['background', 'surface', 'inset'].map((background) => ({ foreground, background })),
  ),
  ...TONES.map(getToneColors),
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'onAccent', background: 'accentGradientEnd' },
  { foreground: 'toastAction', background: 'toast' },
];

function parseChannels(color) {
  return color.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

// The formulas are those of WCAG 2.
function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, background) {
  const [red, green, blue, alpha = 1] = parseChannels(foreground);
  const backgroundChannels = parseChannels(background);
  const blendedChannels = [red, green, blue].map(
    (value, index) => alpha * value + (1 - alpha) * backgroundChannels[index],
  );

  const luminances = [blendedChannels, backgroundChannels].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)(
    'keeps $foreground readable on $background',
    ({ foreground, background }) => {
      expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

it.each(tileColors)('keeps white text readable on the tile colour %s', (tileColor) => {
  expect(getContrast('#FFFFFF', tileColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
