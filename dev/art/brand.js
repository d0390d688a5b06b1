// Generates the icons and the sign-in picture in mobile/assets. Usage: node dev/art/brand.js
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

import { mediaBytes, posterUrl } from './index.js';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../../mobile/assets');

const [NAVY, ORANGE, GOLD, WHITE] = ['#173B6C', '#F28C28', '#E7C37B', '#FFFFFF'];

const ray = (angle) => `<path d="M50 23V13" transform="rotate(${angle} 50 56)"/>`;

const mark = ({ sun = ORANGE, rays = GOLD }) => `
  <path d="M25 56a25 25 0 0 1 50 0z" fill="${sun}"/>
  <g fill="none" stroke-linecap="round" stroke-width="6">
    <g stroke="${rays}" stroke-width="5">${[-68, -34, 0, 34, 68].map(ray).join('')}</g>
    <path d="M8 69q10.500-7 21 0t21 0t21 0t21 0M29 83q10.500 7 21 0t21 0" stroke="${WHITE}"/>
  </g>`;

const ONE_COLOUR = { sun: WHITE, rays: WHITE };
const ICONS = {
  icon: { size: 1024, margin: 20, ground: NAVY },
  mark: { size: 512, margin: 0 },
  'adaptive-icon': { size: 1024, margin: 48 },
  'monochrome-icon': { size: 1024, margin: 48, ...ONE_COLOUR },
  'notification-icon': { size: 96, margin: 2, ...ONE_COLOUR },
};

for (const [name, { size, margin, ground, ...colours }] of Object.entries(ICONS)) {
  const box = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${box}">${mark(colours)}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}

const welcomePicture = await mediaBytes(posterUrl('beach', 'asian', 5));
await writeFile(join(OUTPUT_DIRECTORY, 'welcome.jpg'), welcomePicture);
