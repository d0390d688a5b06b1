import { timetableLine } from '@solferd/rules/flights.js';
import { MAX_PARTY } from '@solferd/rules/limits.js';
import { bookableDepartures } from '@solferd/rules/pricing.js';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useDraft } from '../../hooks/useDraft';
import { useWords } from '../../hooks/useWords';
import { draftChanged, partyResized } from '../../store/booking/slice';
import { Chips } from '../Chip';
import { Choice } from '../Choice';
import { EmptyState } from '../EmptyState';
import { Column } from '../Layout';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { PartySize } from './PartySize';
import { WizardStep } from './WizardStep';

const monthOf = (departure) => `${departure.date.slice(0, 7)}-01`;
const airportOf = (departure) => departure.airport_iata;

/** Narrows the departures to one value of `read`: the wished one if there is such, else the first. */
function narrow(departures, read, wish) {
  const values = [...new Set(departures.map(read))];
  const value = values.includes(wish) ? wish : values[0];
  return { values, value, departures: departures.filter((departure) => read(departure) === value) };
}

export function DepartureStep({ listing, chosen }) {
  const { t, date, money, facts } = useWords();
  const dispatch = useDispatch();
  const { departure_id, travellers } = useDraft();
  const size = travellers.length;
  const bookable = size > MAX_PARTY ? [] : bookableDepartures(listing, size);
  const selected = bookable.find(({ id }) => id === departure_id);

  const [airport, setAirport] = useState(selected && airportOf(selected));
  const [month, setMonth] = useState(selected && monthOf(selected));
  const airports = narrow(bookable, airportOf, airport);
  const months = narrow(airports.departures, monthOf, month);
  const from = (code) =>
    code &&
    t('booking.fromCity', { city: listing.airports.find(({ iata }) => iata === code).city });

  return (
    <WizardStep
      step="departure"
      trip={listing}
      bar={{ caption: t('booking.eachFrom'), amount: selected?.price_each, disabled: !selected }}>
      <PartySize size={size} onChange={(count) => dispatch(partyResized(count))} />
      {bookable.length > 0 && departure_id && !selected && (
        <Notice tone="warning" message={t('errors.sold_out')} />
      )}
      {airports.values.length > 1 && (
        <Chips
          label={t('booking.airport')}
          options={airports.values.map((value) => ({
            value,
            label: from(value) ?? t('booking.noFlight'),
          }))}
          value={airports.value}
          onChange={setAirport}
        />
      )}
      {bookable.length > 0 && (
        <>
          <Chips
            label={t('booking.month')}
            options={months.values.map((value) => ({ value, label: date(value, 'month') }))}
            value={months.value}
            onChange={setMonth}
          />
          <Column gap="sm" role="radiogroup" aria-label={t('booking.departures')}>
            {months.departures.map(({ id, nights, places_left, ...departure }) => (
              <Choice
                key={id}
                title={date(departure.date, 'shortHeading')}
                value={money(departure.price_each)}
                detail={facts(
                  t('common.nights', { count: nights }),
                  from(departure.airport_iata),
                  places_left <= MAX_PARTY && t('common.placesLeft', { count: places_left }),
                )}
                selected={id === departure_id}
                onPress={() => dispatch(draftChanged({ departure_id: id }))}>
                {id === chosen?.id &&
                  chosen.flights.map((flight) => (
                    <Text key={flight.direction} variant="small" color="navy">
                      {timetableLine(flight)}
                    </Text>
                  ))}
              </Choice>
            ))}
          </Column>
        </>
      )}
      {bookable.length === 0 && size <= MAX_PARTY && (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('booking.noDepartures')}
          message={t('booking.noDeparturesAdvice')}
        />
      )}
    </WizardStep>
  );
}
