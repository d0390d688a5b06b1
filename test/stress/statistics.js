import { countBy, sumBy } from 'es-toolkit';

import { getWaits } from './checks/escalations.js';
import { filterByStatus, getPaidAppBookings } from './selectors.js';

/** Returns the run's counts by heading and name. A zero means that a scenario was not exercised. */
export function getStatistics(snapshot) {
  const { journal, rows, chargeAttempts, charges, refunds, receivedMails } = snapshot;
  const getCounter = (name) => journal.counters[name] ?? 0;
  const getCounters = (...names) =>
    Object.fromEntries(names.map((name) => [name, getCounter(name)]));
  const countRejections = (...codes) => sumBy(codes, (code) => getCounter(`rejected: ${code}`));
  const [feed] = journal.feeds;
  const { seat = 0, excursion = 0, taxfree = 0 } = countBy(feed, ({ kind }) => kind);

  return {
    Load: getCounters('operations', 'requests', 'requests failed', 'sign-ins'),
    Faults: getCounters(
      'servers killed',
      'database connections terminated',
      'sockets dropped',
      'gateway requests dropped',
      'gateway requests delayed',
      'gateway responses dropped',
      'gateway responses delayed',
    ),
    Money: {
      charges: charges.length,
      'declined or cancelled charges': filterByStatus(chargeAttempts, 'failed').length,
      ...getCounters('abandoned payments'),
      refunds: refunds.length,
    },
    Sold: {
      bookings: getPaidAppBookings(snapshot).length,
      'seat orders': seat,
      excursions: excursion,
      'tax-free orders': taxfree,
      'feed entries': feed.length,
    },
    Cancelled: {
      bookings: rows.bookings.filter(({ cancelled }) => cancelled).length,
      extras: feed.filter(({ kind }) => kind.endsWith('_cancelled')).length,
    },
    Rejected: {
      'taken seats': countRejections('seat_taken'),
      'sold-out trips or excursions': countRejections(
        'sold_out',
        'rooms_sold_out',
        'excursion_full',
      ),
    },
    Written: {
      messages: journal.messages.length,
      notices: journal.notices.length,
      ...getCounters('threads closed'),
      escalations: sumBy(getWaits(snapshot), ({ escalationTimes }) => escalationTimes.size),
      'list edits': journal.listEdits.length,
      'mails queued': rows.queued_mails.length,
      'mails received': receivedMails.length,
    },
  };
}
