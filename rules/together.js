import { areBeside, rowOf, seatLetters } from './cabin.js';
import { sum } from './money.js';
import { ageGroup, isOfAge } from './party.js';
import { maySitIn, needsSeat } from './seating.js';

/** Every way to take `size` seats in one row, or in equally wide rows behind each other. */
function* clusters(seats, across, size) {
  for (let width = Math.min(size, across); width >= Math.min(size, 2); width -= 1) {
    for (let corner = 0; corner < seats.length; corner += 1) {
      if ((corner % across) + width > across) continue;
      const seatAt = (_, at) => seats[corner + Math.floor(at / width) * across + (at % width)];
      yield Array.from({ length: size }, seatAt);
    }
  }
}

/** Each adult takes the seat with most room beside it for children. `apart` counts the rest. */
function arrange(layout, codes, { adults, children, others }) {
  const seated = new Map();
  const waiting = [...children];
  const empty = () => codes.filter((code) => !seated.has(code));
  const roomBeside = (code) =>
    empty()
      .filter((other) => areBeside(layout, code, other))
      .slice(0, waiting.length);

  for (const adult of adults) {
    const best = empty().reduce((a, b) => (roomBeside(b).length > roomBeside(a).length ? b : a));
    seated.set(best, adult);
    for (const code of roomBeside(best)) seated.set(code, waiting.shift());
  }
  const rest = [...waiting, ...others];
  empty().forEach((code, at) => seated.set(code, rest[at]));
  const picks = codes.map((code) => ({ code, traveller_id: seated.get(code).id }));
  return { picks, apart: waiting.length };
}

function byAge(travellers, lastDay) {
  const adults = travellers.filter(({ birth_date }) => isOfAge(birth_date, lastDay));
  const children = travellers.filter(({ birth_date }) => ageGroup(birth_date, lastDay) === 'child');
  const others = travellers.filter((one) => !adults.includes(one) && !children.includes(one));
  return { adults, children, others };
}

function describe(layout, cluster, ownCodes) {
  const codes = cluster.map((seat) => seat.code);
  return {
    codes,
    rows: new Set(codes.map(rowOf)).size,
    price: sum(cluster.map((seat) => seat.price)),
    gaps: codes.slice(1).filter((code, at) => !areBeside(layout, codes[at], code)).length,
    kept: codes.filter((code) => ownCodes.includes(code)).length,
  };
}

/**
 * Picks for the whole party: in as few rows as can be had, then the cheapest, then with the fewest
 * aisles between them. Every child sits beside an adult, unless there are more children than the
 * adults have sides. Undefined if the cabin has no such seats left.
 */
export function seatTogether({ layout, seats }, { travellers, lastDay, flightDay }, ownCodes = []) {
  const sitters = travellers.filter((traveller) => needsSeat(traveller, lastDay));
  const party = byAge(sitters, lastDay);
  const sides = /\w{3}/.test(layout.letters) ? 2 : 1;
  const mustSitApart = Math.max(0, party.children.length - sides * party.adults.length);

  const suitsAll = (code) => travellers.every((one) => maySitIn(layout, code, one, flightDay));
  const usable = seats.map(
    (seat) => (!seat.taken || ownCodes.includes(seat.code)) && suitsAll(seat.code) && seat,
  );
  const candidates = [...clusters(usable, seatLetters(layout).length, sitters.length)]
    .filter((cluster) => cluster.every(Boolean))
    .map((cluster) => describe(layout, cluster, ownCodes))
    .sort((a, b) => a.rows - b.rows || a.price - b.price || a.gaps - b.gaps || b.kept - a.kept);

  for (const { codes } of candidates) {
    const { picks, apart } = arrange(layout, codes, party);
    if (apart <= mustSitApart) return picks;
  }
  return undefined;
}
