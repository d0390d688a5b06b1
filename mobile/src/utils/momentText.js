const legFacts = ({ leg }, { t, facts }) => facts(t(`directions.${leg.direction}`), leg.flight_no);

const TEXTS = {
  milestone: ({ days }, { t }) => ({
    title: t('plan.milestone', { count: days }),
    detail: t(days > 7 ? 'plan.lookForward' : 'plan.getReady'),
  }),
  balance: ({ amount }, { t, money }) => ({ title: t('plan.balance'), detail: money(amount) }),
  taxFree: (moment, words) => ({ title: words.t('plan.taxFree'), detail: legFacts(moment, words) }),
  seats: (moment, words) => ({ title: words.t('plan.seats'), detail: legFacts(moment, words) }),
  flight: ({ leg, arrives }, { t, facts }) => ({
    title: t('plan.flight', { city: leg.to_city }),
    detail: facts(
      leg.flight_no,
      leg.gate && t('flights.atGate', { gate: leg.gate }),
      leg.status !== 'cancelled' && t('plan.lands', { time: arrives }),
    ),
    place: `${leg.from_city} (${leg.from_iata})`,
  }),
  transfer: ({ direction, place }, { t }) => ({
    title: t(`plan.transfer.${direction}`),
    detail: place,
    place,
  }),
  embarkation: ({ cruise }, { t }) => ({ title: t('plan.embarkation'), detail: cruise }),
  checkIn: ({ hotel }, { t, facts }) => ({
    title: t('plan.checkIn'),
    detail: facts(hotel.name, t('plan.from', { time: hotel.check_in })),
    place: hotel.address,
  }),
  checkOut: ({ hotel, time }, { t, facts }) => ({
    title: t('plan.checkOut'),
    detail: facts(hotel.name, time && t('plan.by', { time })),
    place: hotel.address,
  }),
  excursionRefund: ({ outing }, { t }) => ({
    title: t('plan.excursionRefund'),
    detail: outing.name,
  }),
  excursion: ({ outing }, { duration, facts }) => ({
    title: outing.name,
    detail: facts(outing.meeting_place, duration(outing.duration_min)),
    place: outing.meeting_place,
  }),
  activity: ({ activity, hotel }, { t, facts }) => ({
    title: activity.title,
    detail: facts(hotel.name, activity.until && t('plan.until', { time: activity.until })),
    place: hotel.address,
  }),
};

/** A moment's `title`, `detail` and `place`, for the day plan, the calendar and reminders alike. */
export const momentText = (moment, words) => TEXTS[moment.kind](moment, words);
