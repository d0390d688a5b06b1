import { seatsCloseAt } from '@solferd/rules/cutoffs.js';

import { useCurrentLeg } from '../../hooks/useCurrentLeg';
import { useOpenLegs } from '../../hooks/useLegSale';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';

export function SeatsTile() {
  const { t, facts } = useWords();
  const legs = useTrip().legs.filter((leg) => leg.has_seat_map);
  const open = useOpenLegs(legs, seatsCloseAt).length > 0;
  const leg = useCurrentLeg(legs);
  if (!leg) return null;

  const codes = leg.seats.map(({ code }) => code).join(', ');
  const invitation = t(open ? 'seats.invitation' : 'seats.closed');
  return (
    <TripTile
      icon="seat-passenger"
      title={t('seats.tile')}
      fact={codes ? facts(t(`directions.${leg.direction}`), codes) : invitation}
      href="/seats"
    />
  );
}
