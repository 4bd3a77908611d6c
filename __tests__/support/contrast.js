/** WCAG 2.2 level AA. */
export const MIN_TEXT_CONTRAST = 4.5;
export const MIN_GRAPHIC_CONTRAST = 3;

function getRelativeLuminance(color) {
  if (!/^#[0-9a-f]{6}$/i.test(color)) {
    throw new Error(`color must be "#RRGGBB", but is "${color}".`);
  }
  const [red, green, blue] = color.match(/\w\w/g).map(hexDigits => {
    const channel = parseInt(hexDigits, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
