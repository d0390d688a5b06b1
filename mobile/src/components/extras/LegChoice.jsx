import { useWords } from '../../hooks/useWords';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Notice } from '../Notice';
import { Segments } from '../Segments';
import { Text } from '../Text';

/** The flights of a `useLegSale`, and when it closes. `texts` names the feature whose words it uses. */
export function LegChoice({ sale, texts, onChange }) {
  const { t, dateTime } = useWords();
  const { legs, leg, open } = sale;
  const when = dateTime(sale.closesAt, sale.zone);
  const closed = leg.status === 'cancelled' ? 'flights.cancelled' : `${texts}.closedAt`;

  return (
    <Column gap="sm">
      {legs.length > 1 && (
        <Segments
          options={legs.map(({ id, direction }) => ({
            value: id,
            label: t(`directions.${direction}`),
          }))}
          value={leg.id}
          onChange={onChange}
        />
      )}
      {open ? (
        <Row gap="xs" align="flex-start">
          <Icon name="clock-outline" size={18} color="muted" />
          <Text variant="small" color="muted">
            {t(`${texts}.closesAt`, { when })}
          </Text>
        </Row>
      ) : (
        <Notice tone="warning" icon="lock-clock" message={t(closed, { when })} />
      )}
    </Column>
  );
}
