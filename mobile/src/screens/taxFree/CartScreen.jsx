import { orderTotal } from '@solferd/rules/taxFree.js';

import { LegChoice } from '../../components/extras/LegChoice';
import { Loaded } from '../../components/Loaded';
import { ProblemNotice } from '../../components/Notice';
import { PriceBar, PriceBox } from '../../components/Price';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { GoodsCard } from '../../components/taxFree/GoodsCard';
import { GoodsSkeleton } from '../../components/taxFree/GoodsSkeleton';
import { NeedsFlight } from '../../components/taxFree/NeedsFlight';
import { toPriceLine } from '../../components/taxFree/priceLine';
import { QuotaMeter } from '../../components/taxFree/QuotaMeter';
import { ShopInvitation } from '../../components/taxFree/ShopInvitation';
import { useCart } from '../../hooks/useCart';
import { usePurchase } from '../../hooks/usePurchase';
import { useWords } from '../../hooks/useWords';

function Cart() {
  const { t, date } = useWords();
  const cart = useCart();
  const { buy, refusal } = usePurchase('taxfree');
  const { sale, lines, canOrder } = cart;
  const price = { lines: lines.map(toPriceLine), total: orderTotal(lines) };
  const delivery = { flight: sale.leg.flight_no, date: date(sale.day, 'dayMonth') };

  const startPayment = () =>
    buy({
      order: {
        leg_id: sale.leg.id,
        lines: lines.map(({ id, qty }) => ({ product_id: id, qty })),
        alcohol_for: cart.askerId,
      },
      title: sale.flight,
      ...price,
      done: { message: t('taxFree.done', delivery), href: '/tax-free/orders' },
    });

  return (
    <Screen
      title={t('taxFree.cart')}
      subtitle={sale.flight}
      offline={t('taxFree.offline')}
      footer={
        (refusal || lines.length > 0) && (
          <>
            <ProblemNotice problem={refusal} />
            <PriceBar
              caption={t('common.total')}
              amount={price.total}
              label={t('common.toPayment')}
              disabled={!canOrder || lines.length === 0}
              onPress={startPayment}
            />
          </>
        )
      }>
      <Loaded query={cart.catalogue} skeleton={<GoodsSkeleton />}>
        {() =>
          lines.length === 0 ? (
            <ShopInvitation icon="cart-outline" title={t('taxFree.emptyCart')} />
          ) : (
            <>
              <Section overline={t('taxFree.delivery')}>
                <LegChoice sale={sale} texts="taxFree" onChange={cart.chooseLeg} />
              </Section>
              {lines.map((line) => (
                <GoodsCard
                  key={line.id}
                  isCartLine
                  product={line}
                  disabled={!canOrder}
                  onChange={cart.setQuantity}
                />
              ))}
              <QuotaMeter cart={cart} />
              <PriceBox title={t('payment.price')} {...price} />
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}

export default function CartScreen() {
  return (
    <NeedsFlight>
      <Cart />
    </NeedsFlight>
  );
}
