import { needsSeat } from '@solferd/rules/seating.js';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Notice } from '../Notice';

/** The seats that are bought, and why a baby has one or not. All of it reads offline. */
export function PartyNotes({ sale: { leg, day } }) {
  const { t } = useWords();
  const { travellers, booking } = useTrip();
  const bought = leg.seats.map(({ code, traveller_id }) =>
    t('seats.line', { code, name: travellers.find(({ id }) => id === traveller_id).name }),
  );
  const babies = travellers
    .filter((traveller) => !needsSeat(traveller, day))
    .map((baby) =>
      t(needsSeat(baby, booking.end_date) ? 'seats.turnsTwo' : 'seats.onLap', { name: baby.name }),
    );

  return (
    <>
      {bought.length > 0 && (
        <Notice tone="good" title={t('seats.yours')} message={bought.join('\n')} />
      )}
      {babies.length > 0 && <Notice icon="baby-face-outline" message={babies.join('\n')} />}
    </>
  );
}
