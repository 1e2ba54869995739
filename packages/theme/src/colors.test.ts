import { brandColors, darkColors, lightColors } from './colors';

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors) {
  const surfaceNames = ['background', 'surface', 'track'];
  return [
    ...['text', 'mutedText', 'accent'].flatMap((textName) =>
      surfaceNames.map((surfaceName) => [
        `${textName} on ${surfaceName}`,
        colors[textName],
        colors[surfaceName],
      ]),
    ),
    ...Object.entries(colors.tones).flatMap(([tone, { text, tint }]) => [
      [`${tone} text on its tint`, text, tint],
      [`text on the ${tone} tint`, colors.text, tint],
      ...surfaceNames.map((surfaceName) => [
        `${tone} text on ${surfaceName}`,
        text,
        colors[surfaceName],
      ]),
    ]),
    ['onAccent on accent', colors.onAccent, colors.accent],
    ['mutedText on disabledSurface', colors.mutedText, colors.disabledSurface],
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each(listTextPairs(colors))('has 4.5:1 contrast for %s', (_pair, textColor, surfaceColor) => {
    expect(calculateContrast(textColor, surfaceColor)).toBeGreaterThanOrEqual(4.5);
  });

  it('has 3:1 contrast between an input’s border and its surface', () => {
    expect(calculateContrast(colors.inputBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

it.each([
  ['onGradient', 'gradientStart'],
  ['onGradient', 'gradientEnd'],
  ['onGradientMuted', 'gradientStart'],
  ['onGradientMuted', 'gradientEnd'],
])('has 4.5:1 contrast for %s on %s', (textName, surfaceName) => {
  expect(calculateContrast(brandColors[textName], brandColors[surfaceName])).toBeGreaterThanOrEqual(
    4.5,
  );
});
