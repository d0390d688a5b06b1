import { addDays } from '@solferd/rules/dates.js';
import { Fragment } from 'react';

import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Column, Divider, Row } from '../Layout';
import { Pill } from '../Pill';
import { Section } from '../Section';
import { Text } from '../Text';

const A_SUNDAY = '2023-01-01';

const hoursOf = ({ time, until }) => (until ? `${time}–${until}` : time);

/** A hotel's facilities, services and week of activities. `actionFor(activity)` ends each one's row. */
export function HotelLife({ hotel, actionFor }) {
  const { t, date } = useWords();
  const dayName = (weekday) =>
    weekday ? date(addDays(A_SUNDAY, weekday), 'weekday') : t('hotel.everyDay');
  const services = hotel.activities.filter(({ kind }) => kind === 'service');
  const activities = hotel.activities.filter(({ kind }) => kind === 'activity');
  const weekdays = [...new Set(activities.map(({ weekday }) => weekday))];

  return (
    <>
      {hotel.facilities.length > 0 && (
        <Section title={t('hotel.facilities')}>
          <Row wrap gap="sm">
            {hotel.facilities.map((facility) => (
              <Pill key={facility} icon="check" label={facility} />
            ))}
          </Row>
        </Section>
      )}
      {services.length > 0 && (
        <Section title={t('hotel.services')}>
          <Card>
            {services.map((service) => (
              <FactRow
                key={service.id}
                label={service.title}
                value={
                  service.weekday
                    ? `${dayName(service.weekday)} ${hoursOf(service)}`
                    : hoursOf(service)
                }
              />
            ))}
          </Card>
        </Section>
      )}
      {activities.length > 0 && (
        <Section title={t('hotel.activities')}>
          {actionFor && <Text color="muted">{t('plan.whyStar')}</Text>}
          <Card>
            {weekdays.map((weekday, at) => (
              <Fragment key={weekday}>
                {at > 0 && <Divider />}
                <Text variant="overline" color="orangeText">
                  {dayName(weekday)}
                </Text>
                {activities
                  .filter((activity) => activity.weekday === weekday)
                  .map((activity) => (
                    <Row key={activity.id}>
                      <Column grow gap="none">
                        <Text variant="strong">{activity.title}</Text>
                        <Text variant="small" color="muted">
                          {hoursOf(activity)}
                        </Text>
                      </Column>
                      {actionFor?.(activity)}
                    </Row>
                  ))}
              </Fragment>
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
