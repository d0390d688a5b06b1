// A departure has a fare for each age group, `places_left`, and `rooms` as
// `{ id, beds, price, left }`, priced by the night. A choice of rooms is `[{ room_id, count }]`.
import { addDays } from './dates.js';
import { sum } from './money.js';
import { placesFor } from './party.js';

const FARES = { adult: 'price', child: 'child_price', infant: 'infant_price' };

export const needsRooms = (type) => type !== 'flight';

const roomsChosen = (departure, choice) =>
  choice.map(({ room_id, count }) => ({
    ...departure.rooms.find((room) => room.id === room_id),
    count,
  }));

/** The cheapest free rooms that sleep `people`, in as few rooms as that allows, if any do. */
export function cheapestRooms(rooms, people) {
  // best[n] is the best way so far to sleep n people.
  let best = [{ cost: 0, size: 0, choice: [] }];
  for (const room of rooms) {
    const next = best.slice();
    best.forEach((way, slept) => {
      const most = Math.min(room.left, Math.ceil((people - slept) / room.beds));
      for (let count = 1; count <= most; count += 1) {
        const reach = Math.min(people, slept + count * room.beds);
        const cost = way.cost + count * room.price;
        const size = way.size + count;
        if (!next[reach] || (cost - next[reach].cost || size - next[reach].size) < 0) {
          next[reach] = { cost, size, choice: [...way.choice, { room_id: room.id, count }] };
        }
      }
    });
    best = next;
  }
  return best[people]?.choice;
}

export const bedsIn = (departure, choice) =>
  sum(roomsChosen(departure, choice).map((room) => room.count * room.beds));

/** The code of what stops this party from taking these rooms on this departure, if anything. */
export function stockProblem(type, departure, heads, choice) {
  const people = placesFor(heads);
  const rooms = roomsChosen(departure, choice);
  if (people > departure.places_left) return 'sold_out';
  if (!rooms.every((room) => room.count <= room.left)) return 'rooms_sold_out';
  if (needsRooms(type) && bedsIn(departure, choice) < people) return 'too_few_beds';
  return sum(rooms.map((room) => room.count)) > people ? 'too_many_rooms' : undefined;
}

/** The itemised price. */
export function quote(departure, heads, choice) {
  const fares = Object.entries(FARES)
    .filter(([kind]) => heads[kind] > 0)
    .map(([kind, fare]) => ({ kind, count: heads[kind], amount: heads[kind] * departure[fare] }));
  const rooms = roomsChosen(departure, choice).map(({ name, count, price }) => ({
    kind: 'room',
    name,
    count,
    amount: count * price * departure.nights,
  }));
  const lines = [...fares, ...rooms];
  return { lines, total: sum(lines.map((line) => line.amount)) };
}

/** The least that each of so many adults pays, rounded up to a krone, if they can book at all. */
export function lowestPriceEach(type, departure, adults) {
  const choice = needsRooms(type) ? cheapestRooms(departure.rooms, adults) : [];
  if (!choice || adults > departure.places_left) return undefined;
  const { total } = quote(departure, { adult: adults }, choice);
  return Math.ceil(total / adults / 100) * 100;
}

/**
 * The departures that so many adults can book, each with its `price_each`.
 * `listing` is the answer of `GET /products/:id/departures`.
 */
export const bookableDepartures = (listing, adults) =>
  listing.departures.flatMap((departure) => {
    const left = (room) => room.stock - (departure.rooms_taken[room.id] ?? 0);
    const rooms = listing.rooms.map((room) => ({ ...room, left: left(room) }));
    const price = lowestPriceEach(listing.type, { ...departure, rooms }, adults);
    return price === undefined ? [] : [{ ...departure, price_each: price }];
  });

/** The money fields of a new booking. `terms` has the operator's `deposit` and `balance_days`. */
export const paymentPlan = (terms, { total, heads, startDate }) => ({
  total_amount: total,
  deposit_amount: Math.min(total, terms.deposit * placesFor(heads)),
  balance_due_date: addDays(startDate, -terms.balance_days),
});
