import { CREAM, LAMP, mix, WOOD } from '../colour.js';
import { arch, at, box, fill, oval, series, stroke, trace } from '../svg.js';

const [BAY, STOREY, SIDE] = [22, 28, 20];
const GLASS = '#2c4a73';

export const pane = ({ light, lit }) => (light.lamps ? LAMP : lit(GLASS));

const gable = (pitch, eave) => (stage, width, wall) => {
  const { lit, shade, region } = stage;
  const [middle, rise] = [width / 2, width * pitch];
  const verge = trace([
    [-eave, eave * pitch * 2],
    [middle, -rise],
    [width + eave, eave * pitch * 2],
  ]);
  return [
    fill(
      mix(lit(region.roof), shade(region.roof), 0.5),
      trace([
        [middle, -rise - 1],
        [middle + SIDE, -rise],
        [width + SIDE + eave, 3],
        [width, 3],
      ]),
    ),
    fill(
      lit(wall),
      trace([
        [0, 1],
        [middle, -rise],
        [width, 1],
      ]),
    ),
    stroke(lit(eave > 3 || wall === CREAM ? region.roof : CREAM), 1.5 + eave / 2, verge),
    fill(pane(stage), arch(middle - 3.5, -rise * 0.45, 7, 10)),
  ];
};

// Each is drawn on a wall whose top runs from 0 to `width`.
const ROOFS = {
  steep: gable(0.62, 2),
  wide: gable(0.3, 7),
  hipped: ({ lit, shade, shadow, region }, width) => [
    fill(shadow, box(0, 0, width, 4)),
    fill(shade(region.roof), `M${width - 9}-16h14L${width + SIDE + 4} 0H${width}z`),
    fill(lit(region.roof), `M-4 0L12-16H${width - 8}L${width + 3} 0z`),
  ],
  flat: ({ lit, shade, chance }, width, wall) => [
    chance(0.3) && [
      fill(shade(wall), `M14 0a${width / 2} 19 0 0 1 ${width} 0z`),
      fill(lit(wall), oval(width / 2, 0, width / 2, 19)),
    ],
    fill(lit(wall), box(-1.5, -4, width + 2, 5)),
    fill(shade(wall), box(0, 1, width, 1.5), box(width, -4, SIDE + 1, 5)),
  ],
};

function awning({ lit, shadow }, width, colour) {
  return [
    fill(shadow, box(2, -18, width - 4, 5)),
    fill(lit(CREAM), box(1, -27, width - 2, 9)),
    fill(
      lit(colour),
      series(width / 9, (t) => `M${1 + t * (width - 7)} -27h5v9a1 1 0 0 1-5 0z`),
    ),
  ];
}

/** A house whose front stands on 0 and runs to the right. */
export function house(stage, { bays, floors, wall, roof, shop }) {
  const { lit, shade, pick, chance, region } = stage;
  const [width, height] = [bays * BAY + 6, floors * STOREY + 6];
  const trim = pick([stage.accent, region.accents[0], '#2f7f72']);
  const openings = series(floors, (_, floor) =>
    series(bays, (_, bay) => [10 + bay * BAY, -22 - floor * STOREY]),
  ).flat();
  const [door] = openings.splice(pick([0, bays - 1]), 1);
  const windows = openings.filter(() => roof !== 'flat' || chance(0.75));
  const shuttered = roof === 'hipped' || roof === 'wide';
  const opening = roof === 'flat' ? arch : box;
  return [
    fill(shade(wall), box(width - 1, -height, SIDE + 1, height)),
    fill(lit(wall), box(0, -height, width, height)),
    at(0, -height, 1, ROOFS[roof](stage, width, wall)),
    shuttered &&
      fill(
        lit(trim),
        windows.map(([x, y]) => box(x - 4, y, 16, 13)),
      ),
    roof === 'steep' &&
      fill(
        lit(CREAM),
        windows.map(([x, y]) => box(x - 2, y - 2, 12, 17)),
      ),
    fill(
      pane(stage),
      windows.map(([x, y]) => opening(x, y, 8, 13)),
      series(floors, (_, floor) => box(width + 8, -22 - floor * STOREY, 4, 12)),
    ),
    fill(lit(roof === 'wide' ? WOOD : trim), arch(door[0] - 2, -21, 12, 21)),
    shop && awning(stage, width, trim),
  ];
}

/** Town houses wall to wall, with their feet on `y`. */
export function street(stage, [from, to], y, size, floors) {
  const { pick, chance, region } = stage;
  const houses = [];
  const firstWall = pick([0, 1, 2, 3]);
  for (let x = from; x < to;) {
    const bays = pick([2, 3, 3]);
    const wall = region.walls[(firstWall + houses.length) % region.walls.length];
    houses.push(
      at(
        x,
        y,
        size,
        house(stage, {
          bays,
          wall,
          floors: pick(floors),
          roof: region.townRoof,
          shop: size > 1 && chance(0.5),
        }),
      ),
    );
    x += (bays * BAY + pick([6, 6, 16])) * size;
  }
  return houses;
}

export function cottage(stage) {
  const { pick, chance, region } = stage;
  const wall = chance(region.palms ? 0.82 : 0.45) ? CREAM : pick(region.walls);
  return house(stage, {
    bays: pick([2, 2, 3]),
    floors: pick([1, 2, 2]),
    wall,
    roof: region.villageRoof,
  });
}
