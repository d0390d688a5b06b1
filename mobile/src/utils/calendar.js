import { addDays } from '@solferd/rules/dates.js';
import ICAL from 'ical.js';

import { momentText } from './momentText';

// ical.js takes jCal, where a property is `[name, parameters, type, value]`.
const text = (name, value) => value && [name, {}, 'text', value.replace(/\s+/g, ' ')];
const day = (name, date) => [name, {}, 'date', date];
const instant = (name, ms) => [
  name,
  {},
  'date-time',
  `${new Date(ms).toISOString().slice(0, 19)}Z`,
];

function span({ at, until, date, time }) {
  if (!time) return [day('dtstart', date), day('dtend', addDays(date, 1))];
  return [instant('dtstart', at), until > at && instant('dtend', until)];
}

/** The day plan as an iCalendar file. An event keeps its id, so a newer file can update it. */
export function calendarFile(booking, entries, words) {
  const events = entries.map((entry) => {
    const { title, detail, place } = momentText(entry, words);
    const properties = [
      text('uid', `${entry.id}@solferd`),
      instant('dtstamp', Date.now()),
      ['sequence', {}, 'integer', booking.revision],
      ...span(entry),
      text('summary', title),
      text('description', detail),
      text('location', place),
      text('status', entry.cancelled ? 'CANCELLED' : 'CONFIRMED'),
    ];
    return ['vevent', properties.filter(Boolean), []];
  });
  const heading = [text('version', '2.0'), text('prodid', '-//Solferd//Day plan//EN')];
  return {
    name: `solferd-${booking.start_date}.ics`,
    type: 'text/calendar',
    text: ICAL.stringify(['vcalendar', heading, events]),
  };
}
