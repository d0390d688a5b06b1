import { addDays, daysBetween, weekdayOf } from '@solferd/rules/dates.js';
import { memoize, range } from 'es-toolkit';

import { inTurn } from './dice.js';
import { isLongHaul } from './timetable.js';

const COOLEST_BEACH_MONTH_C = 17;
// Norwegian school holidays set the prices.
const DEMAND_BY_MONTH = [0.85, 1, 0.95, 1, 0.9, 1.1, 1.35, 1.1, 0.95, 1.05, 0.85, 1.15];
const CRUISE_KRONER_A_NIGHT = 1250;
const CHILD_SHARE = 0.75;
const INFANT_FARE = 49_500;
export const START_TIMES = { hotel: '15:00', cruise: '16:00' };

const monthOf = (date) => Number(date.slice(5, 7));

/** In øre, ending in 95 kroner. */
const priceTag = (kroner) => (Math.round(kroner / 100) * 100 - 5) * 100;

// Weeks count from a fixed day, so that a later seeding continues the same pattern.
const yearFrom = memoize((first) =>
  range(52)
    .map((weeks) => addDays(first, weeks * 7))
    .map((date) => ({ date, week: Math.floor(daysBetween('2024-01-01', date) / 7) })),
);

function weeksOnSale({ place, months }, today) {
  const weekday = inTurn(place.setting === 'beach' ? [6, 7, 5, 6, 2] : [4, 5], place.index);
  const earliest = addDays(today, 3);
  const first = addDays(earliest, (weekday - weekdayOf(earliest) + 7) % 7);
  const inSeason = (month) =>
    months?.includes(month) ??
    (place.setting !== 'beach' || place.air_c[month - 1] >= COOLEST_BEACH_MONTH_C);
  return yearFrom(first).filter(({ date }) => inSeason(monthOf(date)));
}

function lengthsOfStay({ place, nights }) {
  if (nights) return [nights];
  if (place.setting === 'beach') return isLongHaul(place) ? [14, 7] : [7, 14];
  return isLongHaul(place) || place.setting === 'mountains' ? [7] : [3, 7];
}

/**
 * A main destination has its usual stay from Oslo every week, and by turns its other length and its
 * other airports. Elsewhere there is one departure every other week.
 */
function choicesIn(week, product) {
  const { place, type } = product;
  const [usual, ...otherLengths] = lengthsOfStay(product);
  const [oslo, ...otherHomes] = type in START_TIMES ? [] : place.homes;
  const regular = { home: oslo, nights: usual };
  const isOwnWeek = (week + place.index) % 2 === 0;
  if (!place.isMain) return isOwnWeek ? [regular] : [];
  return isOwnWeek
    ? [regular, ...otherLengths.map((nights) => ({ home: oslo, nights }))]
    : [regular, ...otherHomes.map((home) => ({ home, nights: usual }))];
}

function faresOf({ type, nightlyKroner = 0 }, { date, home, nights }, dice) {
  if (type === 'hotel') return { price: 0 };
  const travel = home ? 1100 + home.km * 0.6 : nights * CRUISE_KRONER_A_NIGHT;
  const halfARoom = (nights * nightlyKroner) / 2;
  const demand = (DEMAND_BY_MONTH[monthOf(date) - 1] * dice.between(95, 105)) / 100;
  const kroner = (travel + halfARoom) * demand;
  return {
    price: priceTag(kroner),
    child_price: priceTag(kroner * CHILD_SHARE),
    infant_price: INFANT_FARE,
  };
}

const spreadOut = (items, most) =>
  items.length > most
    ? range(most).map((at) => items[Math.floor((at * items.length) / most)])
    : items;

/** A year of a product's departures, or at `most` so many of them. */
export function departureRows(product, { today, timetable, dice, most }) {
  const { airport } = product.place;
  const choices = weeksOnSale(product, today).flatMap(({ date, week }) =>
    choicesIn(week, product).map((choice) => ({ ...choice, date })),
  );
  return spreadOut(choices, most).map((choice) => {
    const { date, home, nights } = choice;
    const isNearlySoldOut = dice.between(1, 9) === 1;
    return {
      ref: [product.ref, date, nights, ...(home ? [home.iata] : [])].join('-'),
      product: product.ref,
      date,
      nights,
      places: isNearlySoldOut ? dice.between(2, 5) : dice.between(18, 40),
      start_time: START_TIMES[product.type],
      ...faresOf(product, choice, dice),
      ...(home && {
        airport_iata: home.iata,
        out_flight: timetable.flightOn(date, home, airport, 'out'),
        home_flight: timetable.flightOn(addDays(date, nights), home, airport, 'home'),
      }),
    };
  });
}
