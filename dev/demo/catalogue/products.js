import { groupBy, keyBy, pick, uniq } from 'es-toolkit';

import { filmUrl } from '../../art/index.js';
import { readJson, readTable } from '../content/index.js';
import { inTurn } from './dice.js';
import { hotelAt } from './hotels.js';
import { albumOf, coverOf, pictureOf } from './pictures.js';
import { inBoth } from './places.js';
import { flightMinutes, isLongHaul } from './timetable.js';

const CRUISES = keyBy(readTable('cruises'), ({ destination }) => destination);
const ROOMS = groupBy(readTable('rooms'), ({ set }) => set);
const { facts: FACTS } = readJson('phrases');

const STAY_TYPES = ['package', 'package', 'package', 'hotel'];
const SETTINGS = {
  beach: { theme: 'beach', scenes: ['beach', 'harbour'], films: ['pool', 'beach'] },
  city: { theme: 'city', scenes: ['city', 'restaurant'], films: ['city'] },
  country: { theme: 'countryside', scenes: ['village', 'restaurant'], films: [] },
  mountains: { theme: 'mountains', scenes: ['mountains', 'village'], films: ['mountains'] },
  north: { theme: 'north', scenes: ['harbour', 'mountains'], films: ['mountains'] },
};

const themesOf = (place) => [
  SETTINGS[place.setting].theme,
  ...(isLongHaul(place) ? ['far-away'] : []),
];

function flightTo(place) {
  const minutes = flightMinutes(place.homes[0].km);
  const lasting = (hour) =>
    `${Math.floor(minutes / 60)} ${hour} ${String(minutes % 60).padStart(2, '0')} min`;
  return {
    place,
    ref: `${place.ref}-flight`,
    type: 'flight',
    name_nb: `Fly til ${place.name_nb}`,
    name_en: `Flights to ${place.name_en ?? place.name_nb}`,
    facts_nb: [`${lasting('t')} fra Oslo til ${place.airport.city_nb} (${place.airport.iata})`],
    facts_en: [
      `${lasting('h')} from Oslo to ${place.airport.city_en ?? place.airport.city_nb} (${place.airport.iata})`,
    ],
    themes: [],
    media_urls: [
      coverOf(place),
      ...SETTINGS[place.setting].scenes.map((scene) => pictureOf(place, scene)),
    ],
  };
}

function cruiseFrom(place) {
  const { ship, route_nb, route_en = route_nb, ...cruise } = CRUISES[place.ref];
  return {
    ...cruise,
    place,
    ref: `${place.ref}-cruise`,
    type: 'cruise',
    rooms: 'ship',
    facts_nb: [route_nb, `${cruise.nights} netter med MS ${ship}`],
    facts_en: [route_en, `${cruise.nights} nights on MS ${ship}`],
    themes: ['cruise'],
    media_urls: [
      ...['ship', 'harbour', 'restaurant'].map((scene) => pictureOf(place, scene)),
      filmUrl('ship'),
    ],
  };
}

function stayAt(place, turn, nextPicture, dice) {
  const hotel = hotelAt(place, turn, dice);
  const type = inTurn(STAY_TYPES, turn);
  const [firstScene, ...scenes] = hotel.scenes;
  const photo_url = nextPicture(firstScene);
  const metres = dice.between(1, 8) * 50;
  const measured = (facts) => facts.map((fact) => fact.replace('{}', metres));
  return {
    place,
    hotel: { ...hotel, photo_url },
    ref: `${hotel.ref}-${type}`,
    type,
    rooms: hotel.rooms,
    nightlyKroner:
      Math.round((hotel.kroner * place.price_level * dice.between(90, 110)) / 1000) * 10,
    name_nb: hotel.name,
    facts_nb: measured(hotel.facts_nb),
    facts_en: measured(hotel.facts_en),
    themes: uniq([...themesOf(place), ...(hotel.themes ?? [])]),
    media_urls: [
      photo_url,
      ...scenes.map((scene) => pictureOf(place, scene)),
      ...SETTINGS[place.setting].films.slice(turn, turn + 1).map(filmUrl),
    ],
  };
}

/** A flight to each place, its cruise if it has one, and then hotels by turns up to `count`. */
export function inventProducts(places, dice, count) {
  const products = [
    ...places.map(flightTo),
    ...places.filter(({ ref }) => ref in CRUISES).map(cruiseFrom),
  ];
  const wanted = count ?? products.length + places.length * STAY_TYPES.length;
  const albums = places.map(albumOf);
  for (let turn = 0; products.length < wanted; turn++)
    products.push(...places.map((place, at) => stayAt(place, turn, albums[at], dice)));
  return products.slice(0, wanted);
}

// The main destinations' stays have the most to show, so they are rated to come first.
function ratingOf({ type, place }, dice) {
  const tenths = dice.between(38, type === 'flight' ? 41 : 45);
  return (place.isMain ? tenths + 4 : tenths) / 10;
}

export const productRow = (product, dice) => ({
  ...pick(product, ['ref', 'type', 'themes', 'media_urls', ...inBoth('name')]),
  destination: product.place.ref,
  hotel: product.hotel?.ref,
  facts_nb: [...product.facts_nb, ...FACTS[product.type].nb].join('\n'),
  facts_en: [...product.facts_en, ...FACTS[product.type].en].join('\n'),
  rating: ratingOf(product, dice),
});

export function roomRows(product) {
  // In a package or on a cruise, the fare pays for the plainest room.
  const baseKroner = product.type === 'hotel' ? product.nightlyKroner : 0;
  return (ROOMS[product.rooms] ?? []).map((room, at) => ({
    ...pick(room, ['beds', 'stock', ...inBoth('name', 'description')]),
    ref: `${product.ref}-${at + 1}`,
    product: product.ref,
    price: (baseKroner + room.extra_kroner) * 100,
  }));
}
