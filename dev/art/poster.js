import { beach } from './scenes/beach.js';
import { city } from './scenes/city.js';
import { harbour } from './scenes/harbour.js';
import { mountains } from './scenes/mountains.js';
import { pool } from './scenes/pool.js';
import { restaurant } from './scenes/restaurant.js';
import { room } from './scenes/room.js';
import { ship } from './scenes/ship.js';
import { village } from './scenes/village.js';
import { HEIGHT, setStage, WIDTH } from './stage.js';
import { at, picture } from './svg.js';

// A scene is a list of compositions.
export const SCENES = { beach, pool, village, harbour, city, mountains, ship, room, restaurant };

/** `time` is a film's, in seconds before or after the moment that the poster shows. */
export function drawPoster(scene, region, seed, time = 0) {
  const stage = setStage(scene, region, seed, time);
  const mirrored = stage.chance(0.5);
  const art = stage.inTurn(SCENES[scene])(stage);
  return picture(WIDTH, HEIGHT, mirrored ? at(WIDTH, 0, [-1, 1], art) : art);
}
