// Drawing takes time, so only the main destinations have pictures of their own beyond the cover.
// The others share a few of each scene with the rest of their region.
import { posterUrl } from '../../art/index.js';

const SHARED_PER_SCENE = 3;
const SEEDS_PER_PLACE = 10;

const firstSeedOf = (place) => (place.index + 1) * (SEEDS_PER_PLACE + 1);

export const coverOf = (place) => posterUrl(place.scene, place.region, firstSeedOf(place));

export function pictureOf(place, scene, turn = 0) {
  const seed = place.isMain
    ? firstSeedOf(place) + 1 + (turn % SEEDS_PER_PLACE)
    : (place.index + turn) % SHARED_PER_SCENE;
  return posterUrl(scene, place.region, seed);
}

/** Gives another picture each time that it is asked for a scene. */
export function albumOf(place) {
  const turns = {};
  return (scene) => {
    turns[scene] ??= 0;
    return pictureOf(place, scene, turns[scene]++);
  };
}
