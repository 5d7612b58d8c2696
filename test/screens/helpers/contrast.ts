type Rgb = number[];

export const MIN_TEXT_CONTRAST = 4.5;

/** Returns the red, green, blue and alpha channels, from 0 to 1. */
function parseColor(color: string) {
  if (color === "transparent") return [0, 0, 0, 0];
  if (color.startsWith("#")) {
    return color
      .padEnd(9, "f")
      .match(/\w\w/g)!
      .map((pair) => parseInt(pair, 16) / 255);
  }
  const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g)!.map(Number);
  return [red / 255, green / 255, blue / 255, alpha];
}

/** `layers` are ordered from back to front. */
function compositeColors(layers: string[]): Rgb {
  return layers
    .map(parseColor)
    .reduce<Rgb>(
      (back, front) => back.map((value, index) => value + (front[index] - value) * front[3]),
      [0, 0, 0],
    );
}

function getLuminance(color: Rgb) {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** Returns the WCAG contrast ratio. `backgrounds` are ordered from back to front. */
export function getContrast(textColor: string, backgrounds: string[]) {
  const luminances = [backgrounds, [...backgrounds, textColor]]
    .map(compositeColors)
    .map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
