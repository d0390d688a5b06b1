import { Fragment } from 'react';

import { useDestinationToday } from '../../hooks/useTripToday';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Divider, Row } from '../Layout';
import { LinkRow } from '../LinkRow';
import { Pill } from '../Pill';
import { Text } from '../Text';
import { describeDay } from './describeDay';
import { WEATHER_LOOKS } from './symbols';

function FirstDayCard({ day, title }) {
  const words = useWords();
  const { t, dateTime, degrees } = words;
  const { sky, sea } = describeDay(day, words);
  return (
    <Card variant="navy">
      <Row accessible>
        <Column grow gap="none">
          <Text variant="overline" color="gold">
            {title}
          </Text>
          <Text variant="figure" color="onNavy">
            {degrees(day.max_c)}
          </Text>
          <Text variant="heading" color="onNavy">
            {sky}
          </Text>
        </Column>
        <Icon name={WEATHER_LOOKS[day.symbol].icon} size={84} color="gold" />
      </Row>
      <Row wrap gap="sm">
        <Pill
          tone="glass"
          icon="thermometer-low"
          label={t('weather.low', { temperature: degrees(day.min_c) })}
        />
        {sea && <Pill tone="glass" icon="waves" label={sea} />}
      </Row>
      <Text variant="small" color="mutedOnNavy">
        {t('weather.fetched', { when: dateTime(day.fetched_at) })}
      </Text>
    </Card>
  );
}

function DayRow({ day, title }) {
  const words = useWords();
  const { degrees } = words;
  const { sky, sea } = describeDay(day, words);
  return (
    <LinkRow {...WEATHER_LOOKS[day.symbol]} title={title} detail={sky}>
      <Column gap="none" align="flex-end">
        <Text variant="heading">
          {degrees(day.max_c)}
          <Text color="muted">{` / ${degrees(day.min_c)}`}</Text>
        </Text>
        {sea && (
          <Text variant="small" color="muted">
            {sea}
          </Text>
        )}
      </Column>
    </LinkRow>
  );
}

/** Omits the past days of a cached forecast. If all are past, it shows them with their dates. */
export function Forecast({ days }) {
  const { t, date, formatRelativeDay } = useWords();
  const today = useDestinationToday();
  const remainingDays = days.filter((day) => day.date >= today);
  const isExpired = remainingDays.length === 0;
  const [firstDay, ...laterDays] = isExpired ? days : remainingDays;
  const formatDay = (day, style) => formatRelativeDay(day.date, today) ?? date(day.date, style);

  return (
    <>
      <FirstDayCard day={firstDay} title={formatDay(firstDay, 'shortHeading')} />
      <Card>
        {laterDays.map((day) => (
          <Fragment key={day.date}>
            <DayRow day={day} title={formatDay(day, isExpired ? 'shortHeading' : 'weekday')} />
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
