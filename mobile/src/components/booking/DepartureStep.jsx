import { timetableLine } from '@solferd/rules/flights.js';
import { MAX_PARTY } from '@solferd/rules/limits.js';
import { bookableDepartures } from '@solferd/rules/pricing.js';
import { useDispatch } from 'react-redux';

import { useDraft } from '../../hooks/useDraft';
import { useWords } from '../../hooks/useWords';
import { draftChanged, partyResized } from '../../store/booking/slice';
import { EmptyState } from '../EmptyState';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { DeparturePicker } from './DeparturePicker';
import { PartySize } from './PartySize';
import { WizardStep } from './WizardStep';

export function DepartureStep({ listing, chosen }) {
  const { t, date } = useWords();
  const dispatch = useDispatch();
  const { departure_id, travellers } = useDraft();
  const size = travellers.length;
  const bookable = size > MAX_PARTY ? [] : bookableDepartures(listing, size);
  const selected = bookable.find(({ id }) => id === departure_id);

  return (
    <WizardStep
      step="departure"
      trip={listing}
      bar={{
        caption: selected && t('product.eachOn', { date: date(selected.date, 'short') }),
        amount: selected?.price_each,
        disabled: !selected,
      }}>
      <PartySize size={size} onChange={(count) => dispatch(partyResized(count))} />
      {bookable.length > 0 && departure_id && !selected && (
        <Notice tone="warning" message={t('errors.sold_out')} />
      )}
      {bookable.length > 0 && (
        <DeparturePicker
          listing={listing}
          bookable={bookable}
          selected={selected}
          onSelect={(id) => dispatch(draftChanged({ departure_id: id }))}>
          {chosen?.id === departure_id &&
            chosen.flights.map((flight) => (
              <Text key={flight.direction} variant="small" color="navy">
                {timetableLine(flight)}
              </Text>
            ))}
        </DeparturePicker>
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
