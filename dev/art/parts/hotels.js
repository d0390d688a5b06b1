import { CREAM, fade, LAMP, mix, WOOD } from '../colour.js';
import { arch, at, box, downward, fill, oval, series, sideways, stroke, trace } from '../svg.js';

const [BAY, STOREY, SIDE] = [54, 52, 34];

const glazing = ({ light, lit }) =>
  light.lamps ? downward('#f7a44f', LAMP) : downward(lit('#1f4877'), lit('#5fa6c9'));

/** A floor of rooms, centred on 0, with a balcony when `rail` gives its colour. */
function storey(stage, bays, { wall, opening, rail, glass }) {
  const { lit, shade, around, chance, region } = stage;
  const width = bays * BAY + 12;
  const left = -width / 2;
  const lefts = series(bays, (_, i) => left + 14 + i * BAY);
  const planted = lefts.filter(() => chance(0.4));
  const tufts = (count, size) =>
    planted.map((x) => series(count, () => oval(around(x + 19, 17), around(-12, 7), size)));
  return [
    fill(shade(wall), box(-left - 1, -STOREY, SIDE, STOREY)),
    fill(lit(wall), box(left, -STOREY, width, STOREY)),
    fill(
      shade(wall),
      lefts.map((x) => opening(x - 2, -44, 42, 44)),
      box(left, -STOREY, width, 6),
    ),
    fill(
      glazing(stage),
      lefts.map((x) => opening(x + 6, -37, 30, 37)),
      box(-left + 11, -36, 10, 22),
    ),
    fill(
      lit(CREAM),
      lefts.map((x) => box(x + 20, -37, 1.5, 37)),
      box(left - 6, -STOREY - 2, width + 9, 5),
    ),
    rail && [
      glass
        ? fill(fade(lit('#c9f1f5'), 0.6), box(left - 4, -18, width + 6, 16))
        : fill(
            lit(rail),
            series(bays * 8, (t) => box(left + t * (width - 2), -17, 2, 15)),
          ),
      fill(lit(rail), box(left - 4, -19, width + 6, 2.5)),
      fill(lit(region.leaf), tufts(7, 5.5)),
      fill(lit(region.blossom), tufts(8, 3.2)),
    ],
  ];
}

const block = (stage, floors, style) =>
  floors.map((bays, i) =>
    at(0, -i * STOREY, 1, storey(stage, bays, { ...style, rail: i > 0 && style.rail })),
  );

function terraced(stage) {
  const floors = stage.pick([
    [10, 9, 7, 5],
    [9, 9, 7, 7, 3],
    [7, 7, 7, 7, 5],
  ]);
  return [
    block(stage, floors, {
      wall: mix(stage.pick(stage.region.walls), CREAM, stage.pick([1, 1, 0.55])),
      opening: box,
      rail: CREAM,
      glass: true,
    }),
    at(
      0,
      -floors.length * STOREY,
      1,
      stroke(stage.lit(WOOD), 3, 'M-66-3v-22M0-3v-22M66-3v-22'),
      fill(stage.lit(stage.accent), 'M-84-22l20-13H64l20 13z'),
    ),
  ];
}

function arcaded(stage) {
  const { lit, shade, pick, region } = stage;
  const style = { wall: mix(pick(region.walls), CREAM, 0.3), opening: arch, rail: CREAM };
  const roof = (half) =>
    region.townRoof === 'flat'
      ? [
          fill(
            sideways(lit(CREAM), lit(CREAM), shade(CREAM)),
            'M-44 0C-50-44-8-50 4-66C16-50 58-44 52 0z',
          ),
          fill(
            lit(style.wall),
            series(10, (t) => `M${-half + t * (2 * half - 14)} 0l7-13 7 13z`),
          ),
        ]
      : [
          fill(shade(region.roof), `M${half - 42}-32h30L${half + SIDE + 10} 2H${half}z`),
          fill(lit(region.roof), `M${-half - 14} 2l52-34H${half - 40}L${half + 8} 2z`),
        ];
  const wing = (x, floors) =>
    at(
      x,
      0,
      1,
      block(stage, Array(floors).fill(3), style),
      at(0, -floors * STOREY - 2, 1, roof(87)),
    );
  const [left, middle, right] = pick([
    [3, 4, 3],
    [2, 4, 3],
    [2, 3, 2],
    [2, 3, 4],
  ]);
  return [wing(-174, left), wing(0, middle), wing(182, right)];
}

function lodge(stage) {
  const { lit, shade, pick, region } = stage;
  const wall = pick(region.walls);
  const wing = (x, bays, floors) => {
    const half = (bays * BAY) / 2 + 6;
    const rise = half * (region.townRoof === 'steep' ? 0.85 : 0.55);
    const peak = (size) =>
      trace([
        [-half * size, 0],
        [0, -rise * size],
        [half * size, 0],
      ]);
    return at(
      x,
      0,
      1,
      block(stage, Array(floors).fill(bays), {
        wall,
        opening: box,
        rail: region.townRoof === 'wide' ? WOOD : CREAM,
      }),
      at(
        0,
        -floors * STOREY - 1,
        1,
        fill(shade(region.roof), `M0 ${-rise - 4}h${SIDE}L${half + SIDE + 14} 6H${half}z`),
        fill(lit(wall), peak(1)),
        at(0, -7, 1, fill(glazing(stage), peak(0.58))),
        fill(
          lit(wall),
          [-22, -1, 20].map((left) => box(left, -rise * 0.7, 3, rise * 0.68)),
        ),
        at(0, 7, 1, stroke(lit(region.roof), 9, peak(1.12))),
      ),
    );
  };
  return [wing(-196, 3, 2), wing(0, 4, 3), wing(204, 3, 2)];
}

/** A hotel centred on 0, about 560 wide and up to 290 high. */
export const hotel = (stage) =>
  stage.pick(stage.region.palms ? [terraced, arcaded] : [lodge, lodge, terraced])(stage);
