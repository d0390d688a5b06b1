import { legTimes } from '@solferd/rules/flights.js';
import { StyleSheet } from 'react-native';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { colors, spacing } from '../../theme';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Column, Divider, Row } from '../Layout';
import { Notice } from '../Notice';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { LegRoute } from './LegRoute';

const STATUS_TONES = {
  scheduled: 'good',
  delayed: 'warning',
  boarding: 'orange',
  departed: 'glass',
  landed: 'glass',
  cancelled: 'bad',
};

function DisruptionNotice({ status, delayMinutes }) {
  const { t, duration } = useWords();
  if (status === 'cancelled') return <Notice tone="bad" message={t('flights.cancelled')} />;
  if (delayMinutes === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={t(delayMinutes > 0 ? 'flights.later' : 'flights.earlier', {
        time: duration(Math.abs(delayMinutes)),
      })}
    />
  );
}

function LegFact({ label, value }) {
  const { t } = useWords();
  return (
    <Column accessible gap="none" style={styles.fact}>
      <Text variant="small" color="muted">
        {label}
      </Text>
      <Text variant={value ? 'heading' : 'body'} color={value ? 'text' : 'muted'}>
        {value ?? t('flights.notYet')}
      </Text>
    </Column>
  );
}

export function LegCard({ leg }) {
  const { t, date, dateTime, duration } = useWords();
  const { zones, travellers } = useTrip();
  const times = legTimes(leg, zones);
  const direction = t(`directions.${leg.direction}`);
  const isUpcoming = ['scheduled', 'delayed', 'boarding'].includes(leg.status);

  return (
    <Card flush role="group" aria-label={direction}>
      <Column style={[styles.section, styles.header]}>
        <Column gap="xs">
          <Row spread wrap gap="xs">
            <Text variant="overline" color="gold">
              {direction}
            </Text>
            <Pill tone={STATUS_TONES[leg.status]} label={t(`flights.status.${leg.status}`)} />
          </Row>
          <Text variant="heading" color="onNavy" role="heading" aria-level={2}>
            {date(times.date, 'heading')}
          </Text>
        </Column>
        <LegRoute leg={leg} times={times} />
      </Column>
      <Column style={styles.section}>
        <DisruptionNotice status={leg.status} delayMinutes={times.delayMinutes} />
        <Row wrap align="flex-start">
          {(isUpcoming || leg.terminal) && (
            <LegFact label={t('flights.terminal')} value={leg.terminal} />
          )}
          {(isUpcoming || leg.gate) && <LegFact label={t('flights.gate')} value={leg.gate} />}
          <LegFact label={t('flights.number')} value={leg.flight_no} />
          <LegFact label={t('flights.duration')} value={duration(times.minutes)} />
        </Row>
        <Divider />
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
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  header: { backgroundColor: colors.navy },
  fact: { flexGrow: 1, flexBasis: '40%' },
});
