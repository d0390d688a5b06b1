import { addDays, weekdayOf } from '@solferd/rules/dates.js';
import { groupBy, pick, range } from 'es-toolkit';

import { readTable } from '../content/index.js';
import { albumOf } from './pictures.js';
import { inBoth } from './places.js';

const DAYS_WITH_EXCURSIONS = range(-31, 380);
const DAYS_BETWEEN_TIPS = 23;
const SEATS_ON_AN_EXCURSION = 24;

function tableByPlace(name) {
  const rows = groupBy(readTable(name), ({ destination }) => destination);
  return (place) =>
    (rows[place.ref] ?? []).map((row, at) => ({ ...row, ref: `${place.ref}-${at + 1}` }));
}

const entriesOf = tableByPlace('guide-entries');
const tipsOf = tableByPlace('tips');
const excursionsOf = tableByPlace('excursions');

export function guideEntryRows(place) {
  const nextPicture = albumOf(place);
  return entriesOf(place).map(({ scene, ...entry }, position) => ({
    ...entry,
    position,
    photo_url: nextPicture(scene),
  }));
}

export const tipRows = (place, today) =>
  tipsOf(place).map((tip, at) => ({
    ...tip,
    created_at: `${addDays(today, -(at + 1) * DAYS_BETWEEN_TIPS - place.index)}T12:00:00Z`,
  }));

export function excursionRows(place) {
  const nextPicture = albumOf(place);
  return excursionsOf(place).map((excursion) => ({
    ...pick(excursion, ['ref', 'destination', 'duration_min', ...inBoth('name', 'description')]),
    price: excursion.kroner * 100,
    photo_url: nextPicture(excursion.scene),
  }));
}

export const excursionDateRows = (place, today) =>
  excursionsOf(place).flatMap((excursion) =>
    DAYS_WITH_EXCURSIONS.map((days) => addDays(today, days))
      .filter((date) => excursion.weekdays.includes(weekdayOf(date)))
      .map((date) => ({
        ...pick(excursion, ['time', ...inBoth('meeting_place')]),
        excursion: excursion.ref,
        date,
        capacity: SEATS_ON_AN_EXCURSION,
      })),
  );
