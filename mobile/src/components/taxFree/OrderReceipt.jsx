import { taxFreeClosesAt } from '@solferd/rules/cutoffs.js';
import { legTimes } from '@solferd/rules/flights.js';
import { drinkOf } from '@solferd/rules/taxFree.js';

import { extrasRequests } from '../../api/extras';
import { usePocket, useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { Cancellation } from '../extras/Cancellation';
import { Column, Row } from '../Layout';
import { Pill } from '../Pill';
import { PriceBox } from '../Price';
import { Text } from '../Text';
import { toPriceLine } from './priceLine';

export function OrderReceipt({ order }) {
  const { t, date, day, facts } = useWords();
  const { legs, zones } = useTrip();
  const alcoholShown = usePocket((pocket) => Boolean(pocket.cart.askerId));
  const leg = legs.find(({ id }) => id === order.leg_id);
  const lines = order.lines.map((line) =>
    drinkOf(line) && !alcoholShown ? { ...line, name: t('taxFree.ageLimited') } : line,
  );

  return (
    <Card>
      <Column gap="xs">
        <Row spread wrap gap="xs">
          <Text variant="overline" color="orangeText">
            {leg ? t(`directions.${leg.direction}`) : t('taxFree.title')}
          </Text>
          <Pill
            tone={order.status === 'placed' ? 'good' : 'bad'}
            label={t(`taxFree.status.${order.status}`)}
          />
        </Row>
        {leg && (
          <Text variant="heading" role="heading" aria-level={2}>
            {facts(leg.flight_no, date(legTimes(leg, zones).date, 'dayMonth'))}
          </Text>
        )}
        <Text variant="small" color="muted">
          {t('taxFree.orderedOn', { date: day(order.created_at) })}
        </Text>
      </Column>
      <PriceBox lines={lines.map(toPriceLine)} total={order.total} />
      <Cancellation
        extra={order}
        endsAt={leg ? taxFreeClosesAt(leg) : 0}
        zone={zones[leg?.from_zone]}
        request={extrasRequests.cancelOrder(order.id)}
        label={t('taxFree.cancel')}
        question={t('taxFree.cancelQuestion')}
      />
    </Card>
  );
}
