import { customsQuota } from '@solferd/rules/quota.js';

import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { Card } from '../Card';
import { FactRow } from '../FactRow';
import { Column } from '../Layout';
import { Meter } from '../Meter';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** For the flight home, once alcohol has been asked for: the cart and earlier orders together. */
export function QuotaMeter({ cart: { sale, lines, askerId } }) {
  const { t, decimal } = useWords();
  const { travellers, tax_free_orders } = useTrip();
  if (!askerId || sale.leg.direction !== 'home') return null;

  const ordered = tax_free_orders
    .filter((order) => order.leg_id === sale.leg.id && order.status === 'placed')
    .flatMap((order) => order.lines);
  const quota = customsQuota(travellers, sale.day, [...ordered, ...lines]);

  return (
    <Card role="group" aria-label={t('taxFree.quota')}>
      <Text variant="overline" color="orangeText">
        {t('taxFree.quota')}
      </Text>
      {quota.some(({ used, allowed }) => used > allowed) && (
        <Notice tone="warning" message={t('taxFree.overQuota')} />
      )}
      {quota.map(({ drink, used, allowed }) => {
        const label = t(`taxFree.categories.${drink}`);
        const amounts = {
          used: decimal(used / 1000),
          allowed: decimal(allowed / 1000),
          count: allowed / 1000,
        };
        return (
          <Column key={drink} gap="xs">
            <FactRow label={label} value={t('taxFree.usedOf', amounts)} />
            <Meter
              label={label}
              value={used}
              max={allowed}
              color={used > allowed ? 'bad' : 'good'}
            />
          </Column>
        );
      })}
      <Text variant="small" color="muted">
        {t('taxFree.quotaMeans')}
      </Text>
    </Card>
  );
}
