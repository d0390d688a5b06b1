import { MAX_PARTY } from '@solferd/rules/limits.js';
import { useState } from 'react';

import { useWords } from '../../hooks/useWords';
import { Chips } from '../Chip';
import { Choice } from '../Choice';
import { Column } from '../Layout';

const monthOf = (departure) => `${departure.date.slice(0, 7)}-01`;
const airportOf = (departure) => departure.airport_iata;

/** Narrows the departures to one value of `read`: the wished one if there is such, else the first. */
function narrow(departures, read, wish) {
  const values = [...new Set(departures.map(read))];
  const value = values.includes(wish) ? wish : values[0];
  return { values, value, departures: departures.filter((departure) => read(departure) === value) };
}

/** The `bookable` departures by airport and month. `children` stand in the `selected` one. */
export function DeparturePicker({ listing, bookable, selected, onSelect, children }) {
  const { t, date, money, facts } = useWords();
  const [airport, setAirport] = useState(selected && airportOf(selected));
  const [month, setMonth] = useState(selected && monthOf(selected));
  const airports = narrow(bookable, airportOf, airport);
  const months = narrow(airports.departures, monthOf, month);
  const from = (code) =>
    code &&
    t('booking.fromCity', { city: listing.airports.find(({ iata }) => iata === code).city });

  return (
    <>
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
            selected={id === selected?.id}
            onPress={() => onSelect(id)}>
            {id === selected?.id && children}
          </Choice>
        ))}
      </Column>
    </>
  );
}
