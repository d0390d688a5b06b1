import { formatDate } from '@solferd/rules/dateText.js';
import { localDate, localTime } from '@solferd/rules/zones.js';

import { zoneAround } from '../time.js';

const TEXTS = {
  en: {
    flight: {
      cancelled: ({ flight_no }) => `${flight_no} is cancelled`,
      reinstated: ({ flight_no }) => `${flight_no} is flying after all`,
      rebooked: ({ flight_no }) => `You are now booked on ${flight_no}`,
      removed: ({ flight_no }) => `You are no longer booked on ${flight_no}`,
      route: (flight) => `${flight.flight_no} now flies ${flight.from_iata}–${flight.to_iata}`,
      time: ({ flight_no }) => `New departure time for ${flight_no}`,
      gate: ({ flight_no, gate }) => `${flight_no} leaves from gate ${gate}`,
      newGate: ({ flight_no, gate }) => `New gate for ${flight_no}: ${gate}`,
    },
    transfer: {
      out: 'New pickup details for your arrival',
      home: 'New pickup details for your return',
    },
    when: (date, time) => `${date} at ${time}`,
    leaves: (city, when) => `It leaves ${city} on ${when}.`,
    wasToLeave: (city, when) =>
      `It was to leave ${city} on ${when}. Ask a guide what happens next.`,
    gate: (gate) => `Gate ${gate}.`,
    pickup: (when, place) => `We pick you up on ${when}. Place: ${place}`,
  },
  nb: {
    flight: {
      cancelled: ({ flight_no }) => `${flight_no} er innstilt`,
      reinstated: ({ flight_no }) => `${flight_no} går likevel`,
      rebooked: ({ flight_no }) => `Du reiser nå med ${flight_no}`,
      removed: ({ flight_no }) => `Du reiser ikke lenger med ${flight_no}`,
      route: (flight) => `${flight.flight_no} flyr nå ${flight.from_iata}–${flight.to_iata}`,
      time: ({ flight_no }) => `Ny avgangstid for ${flight_no}`,
      gate: ({ flight_no, gate }) => `${flight_no} går fra gate ${gate}`,
      newGate: ({ flight_no, gate }) => `Ny gate for ${flight_no}: ${gate}`,
    },
    transfer: { out: 'Nytt om hentingen ved ankomst', home: 'Nytt om hentingen ved hjemreise' },
    when: (date, time) => `${date} kl. ${time}`,
    leaves: (city, when) => `Flyet går fra ${city} ${when}.`,
    wasToLeave: (city, when) =>
      `Flyet skulle gått fra ${city} ${when}. Spør guiden om hva som skjer videre.`,
    gate: (gate) => `Gate ${gate}.`,
    pickup: (when, place) => `Vi henter deg ${when}. Sted: ${place}`,
  },
};

const dateAndTime = (date, time, language) =>
  TEXTS[language].when(formatDate(date, language, 'dayMonth'), time);

/** `changeType` is a key of `TEXTS[language].flight`. */
export function formatFlightNotice(changeType, flight, language) {
  const texts = TEXTS[language];
  const { latest_dep, from_zone, from_city, gate } = flight;
  const zone = zoneAround(latest_dep, from_zone);
  const when = dateAndTime(localDate(zone, latest_dep), localTime(zone, latest_dep), language);
  const title = texts.flight[changeType](flight);
  if (changeType === 'cancelled' || changeType === 'removed') {
    return { title, body: texts.wasToLeave(from_city[language], when) };
  }

  const leaves = texts.leaves(from_city[language], when);
  return { title, body: gate ? `${leaves} ${texts.gate(gate)}` : leaves };
}

export const transferNotice = ({ direction, date, time, place }, language) => ({
  title: TEXTS[language].transfer[direction],
  body: TEXTS[language].pickup(dateAndTime(date, time, language), place[language]),
});
