/** A flight as the guides see it, as the `title` and `detail` of a row. */
export const flightWords = (flight, { t, facts, date }) => ({
  title: facts(flight.flight_no, `${flight.from_iata}–${flight.to_iata}`),
  detail: t('common.dateTime', { date: date(flight.date, 'shortHeading'), time: flight.time }),
});
