import { tripReminders } from '@solferd/rules/reminders.js';

import { i18n } from '../../i18n';
import { createFormatters } from '../../utils/formatters';
import { momentText } from '../../utils/momentText';
import { selectLanguage } from '../settings/slice';

// A reminder may be read days later, so it names the date rather than "tomorrow".
function whenOf({ kind, date, time }, words) {
  if (kind === 'milestone') return null;
  const day = words.date(date, 'shortHeading');
  return time ? words.t('common.dateTime', { date: day, time }) : day;
}

/** The reminders of every booking on this phone, soonest first. */
export function buildReminders(state, now) {
  const language = selectLanguage(state);
  const words = createFormatters(i18n.getFixedT(language), language);
  const pockets = Object.entries(state.pockets).filter(([, pocket]) => pocket.trip.data);

  return pockets
    .flatMap(([account, { trip, stars }]) =>
      tripReminders(trip.data, stars, now).map(({ at, moment }) => {
        const { title, detail } = momentText(moment, words);
        const namesTrip = moment.kind === 'milestone' || pockets.length > 1;
        return {
          id: `${moment.id}.${at}`,
          at,
          title: namesTrip ? `${trip.data.destination.name}: ${title}` : title,
          body: words.facts(whenOf(moment, words), detail),
          account,
          path: moment.path,
        };
      }),
    )
    .sort((a, b) => a.at - b.at);
}
