import { darkColors, darkTones, lightColors, lightTones } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;

/** Relative luminance as WCAG 2 defines it. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors, lightTones],
  ['dark', darkColors, darkTones],
])('%s palette', (_, colors, tones) => {
  it.each(Object.entries(tones))('keeps %s text legible on its tint', (_, { text, tint }) => {
    expect(calculateContrast(text, tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface', 'surfaceAlt'])('keeps secondary text legible on %s', (name) => {
    const contrast = calculateContrast(colors.textSecondary, colors[name]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it('keeps the label of a filled button legible', () => {
    const contrast = calculateContrast(colors.onPrimary, colors.primary);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
