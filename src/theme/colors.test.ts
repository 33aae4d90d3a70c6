import { calculateContrastRatio } from '../../test/contrast';
import { DARK_COLORS, LIGHT_COLORS, RISK_COLORS } from './colors';

const BACKGROUND_NAMES = ['background', 'surface', 'accentSurface', 'mapBackground'];

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'accent', 'danger'].flatMap((foreground) =>
    BACKGROUND_NAMES.map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_themeName, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of 4.5:1 for %s on %s', (foreground, background) => {
    const ratio = calculateContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('has a contrast of 3:1 for outlines on %s', (background) => {
    const ratio = calculateContrastRatio(colors.controlBorder, colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(3);
  });
});

it.each(Object.entries(RISK_COLORS))(
  'has a contrast of 4.5:1 for text on the %s risk colour',
  (_risk, { fill, onFill }) => {
    expect(calculateContrastRatio(fill, onFill)).toBeGreaterThanOrEqual(4.5);
  },
);
