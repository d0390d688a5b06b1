import { taxFreeClosesAt } from '@solferd/rules/cutoffs.js';

import { useOpenLegs } from '../../hooks/useLegSale';
import { usePocket, useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectCartCount } from '../../store/taxFree/slice';
import { TripTile } from '../trip/TripTile';

export function TaxFreeTile() {
  const { t } = useWords();
  const { legs, tax_free_orders } = useTrip();
  const open = useOpenLegs(legs, taxFreeClosesAt).length > 0;
  const inCart = usePocket(selectCartCount);
  const placed = tax_free_orders.filter(({ status }) => status === 'placed').length;

  function fact() {
    if (open && inCart > 0) return t('taxFree.inCart', { count: inCart });
    if (placed > 0) return t('taxFree.placed', { count: placed });
    return t(open ? 'taxFree.invitation' : 'taxFree.closed');
  }

  return (
    <TripTile
      icon="shopping-outline"
      tone="orange"
      title={t('taxFree.title')}
      fact={fact()}
      href="/tax-free"
    />
  );
}
