import { dayMark, legTimes } from '@solferd/rules/flights.js';
import { StyleSheet } from 'react-native';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Icon } from '../Icon';
import { Column, Divider, Row } from '../Layout';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Text } from '../Text';

const TONES = {
  scheduled: 'good',
  delayed: 'warning',
  boarding: 'orange',
  departed: 'navy',
  landed: 'navy',
  cancelled: 'bad',
};

function Airport({ iata, city, time, scheduled, mark, align }) {
  const { t } = useWords();
  return (
    <Column grow gap="none">
      <Text variant="title" align={align}>
        {time}
        {Boolean(mark) && (
          <Text variant="label" color="orangeText">
            {mark}
          </Text>
        )}
      </Text>
      {time !== scheduled && (
        <Text variant="small" color="muted" align={align}>
          {`${t('flights.was')} `}
          <Text variant="small" color="muted" style={styles.struck}>
            {scheduled}
          </Text>
        </Text>
      )}
      <Text variant="strong" color="navy" align={align}>
        {iata}
      </Text>
      <Text variant="small" color="muted" align={align}>
        {city}
      </Text>
    </Column>
  );
}

export function LegCard({ leg }) {
  const { t, date, dateTime, duration } = useWords();
  const { zones, travellers } = useTrip();
  const times = legTimes(leg, zones);
  const cancelled = leg.status === 'cancelled';

  return (
    <Card role="group" aria-label={t(`directions.${leg.direction}`)}>
      <Column gap="none">
        <Row spread wrap gap="xs">
          <Text variant="overline" color="orangeText">
            {t(`directions.${leg.direction}`)}
          </Text>
          <Pill tone={TONES[leg.status]} label={t(`flights.status.${leg.status}`)} />
        </Row>
        <Text variant="heading" role="heading" aria-level={2}>
          {date(times.date, 'heading')}
        </Text>
      </Column>
      {cancelled && <Notice tone="bad" message={t('flights.cancelled')} />}
      {!cancelled && times.delayMinutes !== 0 && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t(times.delayMinutes > 0 ? 'flights.later' : 'flights.earlier', {
            time: duration(Math.abs(times.delayMinutes)),
          })}
        />
      )}
      <Row align="flex-start" gap="xs">
        <Airport
          iata={leg.from_iata}
          city={leg.from_city}
          time={times.departs}
          scheduled={times.scheduledDeparts}
        />
        <Icon name="arrow-right-thin" size={34} color="orange" />
        <Airport
          iata={leg.to_iata}
          city={leg.to_city}
          time={times.arrives}
          scheduled={times.scheduledArrives}
          mark={dayMark(times.daysLater)}
          align="right"
        />
      </Row>
      <Divider />
      <FactRow icon="airplane" label={t('flights.number')} value={leg.flight_no} />
      <FactRow icon="timer-outline" label={t('flights.duration')} value={duration(times.minutes)} />
      <FactRow
        icon="office-building-outline"
        label={t('flights.terminal')}
        value={leg.terminal ?? t('flights.notYet')}
      />
      <FactRow
        icon="gate-arrow-right"
        label={t('flights.gate')}
        value={leg.gate ?? t('flights.notYet')}
      />
      {leg.seats.map(({ code, traveller_id }) => (
        <FactRow
          key={code}
          icon="seat-passenger"
          label={travellers.find(({ id }) => id === traveller_id)?.name}
          value={t('flights.seat', { code })}
        />
      ))}
      <Text variant="small" color="muted">
        {t('common.updated', { when: dateTime(leg.updated_at) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
