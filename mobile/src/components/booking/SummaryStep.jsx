import { useSelector } from 'react-redux';

import { catalogueRequests } from '../../api/catalogue';
import { useDraft } from '../../hooks/useDraft';
import { useDraftPrice } from '../../hooks/useDraftPrice';
import { usePurchase } from '../../hooks/usePurchase';
import { useRemote } from '../../hooks/useRemote';
import { useWords } from '../../hooks/useWords';
import { selectHoldsDeparture } from '../../store/payment/slice';
import { PurchaseSummary } from '../payment/PurchaseSummary';
import { getPictureUrls } from '../product/pictureUrls';
import { buildCheckoutPurchase } from './checkoutPurchase';
import { WizardStep } from './WizardStep';

export function SummaryStep({ departure }) {
  const words = useWords();
  const { buy, refusal } = usePurchase('trip');
  const draft = useDraft();
  const price = useDraftPrice(departure);
  const holdsDeparture = useSelector((state) => selectHoldsDeparture(state, departure.id));
  const stockProblem = holdsDeparture ? undefined : price.problem;
  const product = useRemote(catalogueRequests.product(departure.product_id), {
    refetchOnMountOrArgChange: false,
  }).currentData;
  const photoUrl = product && getPictureUrls(product)[0];
  const purchase = buildCheckoutPurchase(words, { departure, draft, price, photoUrl });

  return (
    <WizardStep
      step="summary"
      trip={departure}
      problem={stockProblem ?? refusal}
      bar={{
        amount: price.total,
        label: words.t('common.toPayment'),
        disabled: Boolean(stockProblem),
        onPress: () => buy(purchase),
      }}>
      <PurchaseSummary purchase={purchase} />
    </WizardStep>
  );
}
