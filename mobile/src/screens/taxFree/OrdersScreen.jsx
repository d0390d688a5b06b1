import { Screen } from '../../components/Screen';
import { OrderReceipt } from '../../components/taxFree/OrderReceipt';
import { ShopInvitation } from '../../components/taxFree/ShopInvitation';
import { StaleNotice } from '../../components/trip/StaleNotice';
import { useTrip } from '../../hooks/usePocket';
import { useTripRefresh } from '../../hooks/useTripRefresh';
import { useWords } from '../../hooks/useWords';

export default function OrdersScreen() {
  const { t } = useWords();
  const orders = useTrip().tax_free_orders;
  return (
    <Screen title={t('taxFree.orders')} subtitle={t('taxFree.title')} onRefresh={useTripRefresh()}>
      <StaleNotice />
      {orders.map((order) => (
        <OrderReceipt key={order.id} order={order} />
      ))}
      {orders.length === 0 && (
        <ShopInvitation icon="receipt-text-outline" title={t('taxFree.noOrders')} />
      )}
    </Screen>
  );
}
