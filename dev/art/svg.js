// Each function gives SVG text. Wherever art is taken, nested lists and `false` will do too.
const flatten = (art) =>
  Array.isArray(art) ? art.reduce((text, part) => text + flatten(part), '') : art || '';

// Short numbers are much quicker to write and to parse.
const numbers = (...values) =>
  values.reduce((text, value) => `${text} ${Math.round(value * 10) / 10}`, '');

// Outlines. Many in one `fill` render much faster than an element for each.
export const box = (x, y, width, height) => `M${numbers(x, y)}h${width}v${height}h${-width}z`;
export const trace = (points) => `M${flatten(points.map(([x, y]) => numbers(x, y)))}`;
export const oval = (x, y, rx, ry = rx) =>
  `M${numbers(x - rx, y)}a${numbers(rx, ry, 0, 0, 1, 2 * rx, 0, rx, ry, 0, 0, 1, -2 * rx, 0)}z`;
export const arch = (x, y, width, height) =>
  `M${x} ${y + height}V${y + width / 2}a1 1 0 0 1 ${width} 0V${y + height}z`;
export const sliver = (x, y, rx, ry) =>
  `M${numbers(x - rx, y)}q${numbers(rx, -2 * ry, 2 * rx, 0, -rx, 2 * ry, -2 * rx, 0)}z`;

export function rounded(x, y, width, height, r) {
  const turn = (dx, dy) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

export function toward([x, y], degrees, distance) {
  const angle = (degrees * Math.PI) / 180;
  return [x + Math.cos(angle) * distance, y + Math.sin(angle) * distance];
}

export function blade(root, degrees, length, spread = 28) {
  const point = (turn, share) => numbers(...toward(root, degrees + turn, length * share));
  return `M${point(0, 0)}Q${point(-spread, 0.55)} ${point(0, 1)} ${point(spread, 0.55)} ${point(0, 0)}z`;
}

/** A line from the first point to the last, which rounds the corners between them. */
export function curve(points) {
  const bends = points
    .slice(1, -1)
    .map(
      ([x, y], i) => `Q${numbers(x, y, (x + points[i + 2][0]) / 2, (y + points[i + 2][1]) / 2)}`,
    );
  return `M${points[0]}${bends.join('')}L${points.at(-1)}`;
}

export const fill = (paint, ...outlines) => `<path fill="${paint}" d="${flatten(outlines)}"/>`;
export const pierced = (paint, ...outlines) =>
  `<g fill-rule="evenodd">${fill(paint, outlines)}</g>`;
export const stroke = (paint, width, ...outlines) =>
  `<path fill="none" stroke="${paint}" stroke-width="${width}" d="${flatten(outlines)}"/>`;

const transformed = (transform, ...art) => `<g transform="${transform}">${flatten(art)}</g>`;
/** `scale` is a number or an [x, y] pair. */
export const at = (x, y, scale, ...art) => transformed(`translate(${x} ${y})scale(${scale})`, art);
export const turned = (degrees, ...art) => transformed(`rotate(${degrees})`, art);

// A definition travels inside its reference until `picture` gathers them and gives them ids.
const defined = (element) => `url(#{${element}})`;

const stops = (colours) =>
  flatten(colours.map((c, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${c}"/>`));

export const downward = (...colours) =>
  defined(`<linearGradient x2="0" y2="1">${stops(colours)}</linearGradient>`);
export const sideways = (...colours) =>
  defined(`<linearGradient>${stops(colours)}</linearGradient>`);
export const outward = (...colours) =>
  defined(`<radialGradient>${stops(colours)}</radialGradient>`);
export const within = (outline, ...art) =>
  `<g clip-path="${defined(`<clipPath><path d="${outline}"/></clipPath>`)}">${flatten(art)}</g>`;

export function picture(width, height, ...art) {
  const ids = new Map();
  const body = flatten(art).replace(/\{(.*?)\}/g, (_, element) => {
    if (!ids.has(element)) ids.set(element, `d${ids.size}`);
    return ids.get(element);
  });
  const definitions = [...ids].map(([element, id]) => element.replace('>', ` id="${id}">`));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round"><defs>${flatten(definitions)}</defs>${body}</svg>`;
}

/** Calls `draw(share, index)` `count` times, with a share that runs from 0 to 1. */
export const series = (count, draw) =>
  Array.from({ length: count }, (_, i) => draw(i / Math.max(Math.floor(count) - 1, 1), i));
