import airportData from 'airport-data-js';
import { keyBy, mean, pick, range, uniqBy } from 'es-toolkit';
import moment from 'moment-timezone';

import { readJson, readTable } from '../content/index.js';
import { coverOf } from './pictures.js';

export const HOME_CITIES = { OSL: 'Oslo', BGO: 'Bergen', TRD: 'Trondheim', SVG: 'Stavanger' };

const COUNTRIES = keyBy(readTable('countries'), ({ country }) => country);
const MAIN = keyBy(readTable('main-destinations'), ({ ref }) => ref);
const { roaming: ROAMING } = readJson('phrases');

async function findAirport(iata, [city_nb, city_en]) {
  const [{ time }] = await airportData.getAirportByIata(iata);
  return { iata, city_nb, city_en, time_zone: time };
}

/** Twelve months as they are, or a smooth curve through January, April, July and October. */
function wholeYear(degrees) {
  if (degrees?.length !== 4) return degrees;
  const [january, april, july, october] = degrees;
  return range(12).map((month) => {
    const angle = (month * Math.PI) / 6;
    return Math.round(
      mean(degrees) +
        ((january - july) / 2) * Math.cos(angle) +
        ((april - october) / 2) * Math.sin(angle) +
        ((january + july - april - october) / 4) * Math.cos(2 * angle),
    );
  });
}

async function describePlace(row, index) {
  const homes = ['OSL', ...(MAIN[row.ref]?.also_from ?? [])];
  const airport = await findAirport(row.airport, row.airport_city ?? [row.name_nb, row.name_en]);
  const zones = moment.tz.zonesForCountry(row.country);
  return {
    ...COUNTRIES[row.country],
    ...MAIN[row.ref],
    ...row,
    index,
    isMain: row.ref in MAIN,
    air_c: wholeYear(row.air_c),
    sea_c: wholeYear(row.sea_c),
    airport,
    // The airport may be across a border, as Geneva is from Chamonix.
    time_zone: zones.includes(airport.time_zone) ? airport.time_zone : zones[0],
    homes: await Promise.all(
      homes.map(async (iata) => ({
        ...(await findAirport(iata, [HOME_CITIES[iata]])),
        km: await airportData.calculateDistance(iata, row.airport),
      })),
    ),
  };
}

/** The destinations, each with its country's facts, its airport and those it is flown to from. */
export const loadPlaces = ({ mainOnly } = {}) =>
  Promise.all(
    readTable('destinations')
      .filter(({ ref }) => !mainOnly || ref in MAIN)
      .map(describePlace),
  );

export const airportRows = (places) =>
  uniqBy(
    places.flatMap(({ homes, airport }) => [...homes, airport]),
    ({ iata }) => iata,
  ).map((airport) => pick(airport, ['iata', 'city_nb', 'city_en', 'time_zone']));

export const inBoth = (...names) => names.flatMap((name) => [`${name}_nb`, `${name}_en`]);

export const destinationRow = (place) => ({
  ...pick(place, ['ref', 'aliases', 'lat', 'lng', 'time_zone', 'air_c', 'sea_c']),
  ...pick(place, ['currency', 'plugs', 'emergency_number']),
  ...pick(place, inBoth('name', 'country', 'tagline', 'guide_page_title', 'guide_intro')),
  roaming_nb: ROAMING[place.roaming].nb,
  roaming_en: ROAMING[place.roaming].en,
  photo_url: coverOf(place),
  featured_rank: place.isMain ? place.index + 1 : null,
});
