import { BUTTON_TONES } from '../../../src/components/core/buttonTones';
import { COLORS } from '../../../src/theme/colors';

const TEXT_COLORS = ['text', 'textSecondary', 'accentText', 'error', 'success'];
const SURFACES = [
  'background',
  'surface',
  'surfaceRaised',
  'accentSurface',
  'errorSurface',
];

function parseHexColor(hexColor) {
  return hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16));
}

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(channels) {
  const [red, green, blue] = channels
    .map(channel => channel / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstChannels, secondChannels) {
  const luminances = [
    getLuminance(firstChannels),
    getLuminance(secondChannels),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'])('%s scheme', scheme => {
  const colors = COLORS[scheme];
  const getTokenContrast = (foreground, background) =>
    getContrastRatio(
      parseHexColor(colors[foreground]),
      parseHexColor(colors[background]),
    );

  test.each(
    TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  )('%s on %s reaches 4.5:1', (text, surface) => {
    expect(getTokenContrast(text, surface)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.keys(BUTTON_TONES))(
    'the label of a %s button reaches 4.5:1',
    tone => {
      const { content, fill } = BUTTON_TONES[tone];

      expect(
        getTokenContrast(content, fill ?? 'background'),
      ).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(['background', 'surface'])(
    'the outline of a control on %s reaches 3:1',
    surface => {
      expect(getTokenContrast('outline', surface)).toBeGreaterThanOrEqual(3);
    },
  );

  test('a duration badge over a white thumbnail reaches 4.5:1', () => {
    const [red, green, blue, alpha] = colors.mediaScrim
      .match(/[\d.]+/g)
      .map(Number);
    const blendedChannels = [red, green, blue].map(
      channel => channel * alpha + 255 * (1 - alpha),
    );

    expect(
      getContrastRatio(parseHexColor(colors.onMedia), blendedChannels),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
