/** WCAG contrast of every text color on the backgrounds that it appears on. */
import { darkTheme, headerTheme, lightTheme } from '../../../src/shared/theme';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = [
  'info',
  'danger',
  'warning',
  'success',
  'accent',
  'neutral',
] as const;

function parseHexColor(color: string) {
  return [1, 3, 5].map(index => parseInt(color.slice(index, index + 2), 16));
}

function computeLuminance(channels: number[]) {
  const [red = 0, green = 0, blue = 0] = channels.map(channel => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor: string, background: number[]) {
  const luminances = [parseHexColor(textColor), background].map(
    computeLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('%s theme', (_name, { colors, tints }) => {
  const surfaces = [
    colors.background,
    colors.surface,
    colors.raisedSurface,
    colors.inset,
  ];

  it.each([
    ['text', surfaces],
    ['secondaryText', [...surfaces, tints.neutral]],
    ['onFill', [colors.primaryFill, colors.dangerFill]],
    ...TONES.map(tone => [tone, [...surfaces, tints[tone]]] as const),
  ] as const)(
    'keeps %s readable on its backgrounds',
    (colorName, backgrounds) => {
      const contrasts = backgrounds.map(background =>
        computeContrast(colors[colorName], parseHexColor(background)),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

it.each(TONES)('keeps a %s tag readable on the header', tone => {
  const { colors, tints } = headerTheme;

  expect(
    computeContrast(colors[tone], parseHexColor(tints[tone])),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

it.each(['text', 'secondaryText', 'danger'] as const)(
  'keeps %s readable on the lightest part of the header',
  colorName => {
    const { colors, headerGradient } = headerTheme;
    const lastStop = parseHexColor(
      headerGradient.slice(headerGradient.lastIndexOf('#')),
    );
    const whiteOpacity = parseFloat(
      colors.inset.slice(colors.inset.lastIndexOf(' ')),
    );
    const background = lastStop.map(
      channel => channel + (255 - channel) * whiteOpacity,
    );

    expect(
      computeContrast(colors[colorName], background),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
