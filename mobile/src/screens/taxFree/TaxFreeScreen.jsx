import { orderTotal } from '@solferd/rules/taxFree.js';
import { router } from 'expo-router';

import { Button } from '../../components/Button';
import { LegChoice } from '../../components/extras/LegChoice';
import { PriceBar } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { GoodsList } from '../../components/taxFree/GoodsList';
import { NeedsFlight } from '../../components/taxFree/NeedsFlight';
import { useCart } from '../../hooks/useCart';
import { usePocket, useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { selectCartCount } from '../../store/taxFree/slice';

function Shop() {
  const { t } = useWords();
  const cart = useCart();
  const count = usePocket(selectCartCount);
  const orders = useTrip().tax_free_orders.length;

  return (
    <Screen
      scroll={false}
      title={t('taxFree.title')}
      subtitle={cart.sale.flight}
      offline={t('taxFree.offline')}
      footer={
        <PriceBar
          caption={t('taxFree.items', { count })}
          amount={cart.catalogue.currentData && orderTotal(cart.lines)}
          icon="cart-outline"
          label={t('taxFree.toCart')}
          disabled={!cart.canOrder || count === 0}
          onPress={() => router.navigate('/tax-free/cart')}
        />
      }>
      <GoodsList cart={cart}>
        <LegChoice sale={cart.sale} texts="taxFree" onChange={cart.chooseLeg} />
        {orders > 0 && (
          <Button
            compact
            variant="secondary"
            icon="receipt-text-outline"
            label={`${t('taxFree.orders')} (${orders})`}
            onPress={() => router.navigate('/tax-free/orders')}
          />
        )}
      </GoodsList>
    </Screen>
  );
}

export default function TaxFreeScreen() {
  return (
    <NeedsFlight>
      <Shop />
    </NeedsFlight>
  );
}
