import { legTimes } from '@solferd/rules/flights.js';

import { useCurrentLeg } from '../../hooks/useCurrentLeg';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { TripTile } from '../trip/TripTile';

const FLAGS = { delayed: 'warning', cancelled: 'bad' };

export function FlightsTile() {
  const { t, date, facts } = useWords();
  const { legs, zones } = useTrip();
  const leg = useCurrentLeg(legs);
  const times = legTimes(leg, zones);
  const flag = FLAGS[leg.status];
  const showsGate = leg.gate && leg.status !== 'cancelled';
  const statusAndGate = facts(
    flag && t(`flights.status.${leg.status}`),
    showsGate && t('flights.atGate', { gate: leg.gate }),
  );
  const detail = statusAndGate || date(times.date, 'shortHeading');

  return (
    <TripTile
      icon="airplane"
      title={t('flights.title')}
      fact={`${facts(leg.flight_no, times.departs)}\n${detail}`}
      flag={flag}
      href="/flights"
    />
  );
}
