import {
  DARK_BANNER_COLORS,
  DARK_COLORS,
  LIGHT_BANNER_COLORS,
  LIGHT_COLORS,
  VIEWER_COLORS,
} from './colors';

const MIN_CONTRAST_RATIO = 4.5;

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ LIGHT_COLORS, DARK_COLORS, VIEWER_COLORS }))(
  '%s',
  (_name, colors) => {
    it.each([
      ['text', 'page'],
      ['text', 'card'],
      ['text', 'inset'],
      ['text', 'raised'],
      ['secondaryText', 'page'],
      ['secondaryText', 'card'],
      ['secondaryText', 'inset'],
      ['accent', 'page'],
      ['accent', 'card'],
      ['accent', 'raised'],
      ['onAccent', 'accent'],
    ])('%s is readable on %s', (foreground, background) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });

    it.each(Object.entries(colors.status))(
      '%s text is readable on its tint',
      (_tone, { text, background }) => {
        expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
      },
    );

    it('a field error is readable on a card', () => {
      expect(getContrastRatio(colors.status.danger.text, colors.card)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  },
);

describe.each(Object.entries({ LIGHT_BANNER_COLORS, DARK_BANNER_COLORS }))(
  '%s',
  (_name, colors) => {
    it.each(['text', 'secondaryText'])('%s is readable on the banner', foreground => {
      expect(getContrastRatio(colors[foreground], colors.page)).toBeGreaterThanOrEqual(
        MIN_CONTRAST_RATIO,
      );
    });
  },
);
