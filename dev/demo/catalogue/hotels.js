import { groupBy, keyBy, pick } from 'es-toolkit';

import { readTable } from '../content/index.js';
import { inTurn } from './dice.js';

const STYLES = readTable('hotel-styles');
const WRITTEN = groupBy(readTable('hotels'), ({ destination }) => destination);
const NAMING = keyBy(readTable('naming'), ({ naming }) => naming);
const FACILITIES = keyBy(readTable('facilities'), ({ facility }) => facility);
const PROGRAMMES = groupBy(readTable('programmes'), ({ programme }) => programme);

function inventHotel(place, turn, dice) {
  const { words, streets } = NAMING[place.naming];
  const fitting = STYLES.filter(({ settings }) => settings.includes(place.setting));
  const { style, names } = inTurn(fitting, place.index + turn);
  const near = (degrees) => degrees + dice.between(-15, 15) / 10_000;
  return {
    style,
    name: dice.pick(names).replace('{}', inTurn(words, place.index * 3 + turn)),
    address: `${dice.pick(streets).replace('{}', dice.between(2, 60))}, ${place.name_en ?? place.name_nb}`,
    lat: near(place.lat),
    lng: near(place.lng),
  };
}

/** A destination's hotels are first those that are written out, then invented ones without end. */
export function hotelAt(place, turn, dice) {
  const hotel = WRITTEN[place.ref]?.[turn] ?? inventHotel(place, turn, dice);
  return {
    ...STYLES.find(({ style }) => style === hotel.style),
    ...hotel,
    ref: `${place.ref}-${turn + 1}`,
    destination: place.ref,
  };
}

const wordsOf = (hotel, language) => ({
  [`description_${language}`]: [hotel[`location_${language}`], hotel[`description_${language}`]]
    .join(' ')
    .trim(),
  [`facilities_${language}`]: hotel.facilities.map((facility) => FACILITIES[facility][language]),
});

export const hotelRow = (hotel) => ({
  ...pick(hotel, ['ref', 'destination', 'name', 'address', 'phone', 'lat', 'lng', 'photo_url']),
  ...wordsOf(hotel, 'nb'),
  ...wordsOf(hotel, 'en'),
});

export const activityRows = (hotel) =>
  PROGRAMMES[hotel.programme].map(({ programme: _programme, ...activity }, at) => ({
    ...activity,
    ref: `${hotel.ref}-${at + 1}`,
    hotel: hotel.ref,
  }));
