const channels = (colour) => [1, 3, 5].map((i) => parseInt(colour.slice(i, i + 2), 16));
const hex = (value) => Math.round(value).toString(16).padStart(2, '0');

function blend(first, second, combine) {
  const other = channels(second);
  return channels(first).reduce((text, value, i) => text + hex(combine(value, other[i])), '#');
}

export const WHITE = '#ffffff';
export const CREAM = '#fffaf0';
export const NAVY = '#173b6c';
export const WOOD = '#a96b3f';
export const LAMP = '#ffe38a';

export const mix = (from, to, share) => blend(from, to, (a, b) => a + (b - a) * share);
export const multiply = (colour, tint) => blend(colour, tint, (a, b) => (a * b) / 255);
export const fade = (colour, opacity) => colour + hex(opacity * 255);
export const sunlit = (green) => mix(green, '#f1ee7a', 0.34);
