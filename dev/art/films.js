// Shoots the films in dev/films again. It needs ffmpeg: node dev/art/films.js
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import sharp from 'sharp';

import { drawPoster } from './poster.js';
import { series } from './svg.js';

const [SECONDS, FRAME_RATE] = [7, 24];
const TAKES = {
  beach: ['asian', 4],
  pool: ['mediterranean', 11],
  ship: ['mediterranean', 3],
  city: ['continental', 3],
  mountains: ['alpine', 1],
};
const ENCODING = `-loglevel error -y -f image2pipe -framerate ${FRAME_RATE} -i -
  -vf crop=1080:608:0:40,scale=768:432:out_color_matrix=bt709,setsar=1 -colorspace bt709
  -c:v libx264 -preset veryslow -tune animation -crf 27 -maxrate 230k -bufsize 400k
  -pix_fmt yuv420p -level 3.1 -movflags +faststart`.split(/\s+/);

for (const [scene, [region, seed]] of Object.entries(TAKES)) {
  const frames = series(SECONDS * FRAME_RATE, (t) =>
    sharp(Buffer.from(drawPoster(scene, region, seed, (t - 0.5) * SECONDS)))
      .png({ compressionLevel: 1 })
      .toBuffer(),
  );
  execFileSync('ffmpeg', [...ENCODING, join(import.meta.dirname, `../films/${scene}.mp4`)], {
    input: Buffer.concat(await Promise.all(frames)),
  });
}
