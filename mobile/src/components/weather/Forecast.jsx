import { Fragment } from 'react';

import { useDestinationToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Divider, Row } from '../Layout';
import { LinkRow } from '../LinkRow';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { WEATHER_LOOKS } from './symbols';

export function Forecast({ days: [first, ...later] }) {
  const { t, date, dateTime, degrees, facts } = useWords();
  const today = useDestinationToday();
  const nameOf = (day) => (day.date === today ? t('common.today') : date(day.date, 'shortHeading'));
  const skyOf = (day) => t(`weather.symbols.${day.symbol}`);
  const seaOf = (day) =>
    day.sea_c !== null && t('weather.sea', { temperature: degrees(day.sea_c) });

  return (
    <>
      <Card variant="navy">
        <Row>
          <Column grow gap="none">
            <Text variant="overline" color="gold">
              {nameOf(first)}
            </Text>
            <Text variant="figure" color="onNavy">
              {degrees(first.max_c)}
            </Text>
            <Text variant="heading" color="onNavy">
              {skyOf(first)}
            </Text>
          </Column>
          <Icon name={WEATHER_LOOKS[first.symbol].icon} size={84} color="gold" />
        </Row>
        <Row wrap gap="sm">
          <Pill
            tone="glass"
            icon="thermometer-low"
            label={t('weather.low', { temperature: degrees(first.min_c) })}
          />
          {seaOf(first) && <Pill tone="glass" icon="waves" label={seaOf(first)} />}
        </Row>
        <Text variant="small" color="mutedOnNavy">
          {t('weather.fetched', { when: dateTime(first.fetched_at) })}
        </Text>
      </Card>
      <Card>
        {later.map((day) => (
          <Fragment key={day.date}>
            <LinkRow
              {...WEATHER_LOOKS[day.symbol]}
              title={nameOf(day)}
              detail={facts(skyOf(day), seaOf(day))}>
              <Text variant="heading">
                {degrees(day.max_c)}
                <Text color="muted">{` / ${degrees(day.min_c)}`}</Text>
              </Text>
            </LinkRow>
            <Divider />
          </Fragment>
        ))}
        <Text variant="small" color="muted">
          {t('weather.credit')}
        </Text>
      </Card>
    </>
  );
}
