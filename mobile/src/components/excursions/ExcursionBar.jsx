import { useCancellationFact } from '../../hooks/useCancellationFact';
import { useOnline } from '../../hooks/useOnline';
import { useTrip } from '../../hooks/usePocket';
import { useWords } from '../../hooks/useWords';
import { PriceBar } from '../Price';
import { outingFacts } from './OutingTicket';

/** The selected date's total, and the button that passes the purchase to `onBuy`. */
export function ExcursionBar({ excursion, outing, onBuy }) {
  const words = useWords();
  const { t, date } = words;
  const { destination } = useTrip();
  const online = useOnline();
  const cancellationFact = useCancellationFact(outing);
  const total = outing.participants * excursion.price;

  const startPayment = () =>
    onBuy({
      order: { excursion_id: excursion.id, date: outing.date, participants: outing.participants },
      title: excursion.name,
      subtitle: destination.name,
      photoUrl: excursion.photo_url,
      facts: [...outingFacts(words, outing), cancellationFact],
      lines: [{ label: t('excursions.count', { count: outing.participants }), amount: total }],
      total,
      done: { message: t('excursions.done'), href: '/excursions' },
    });

  return (
    <PriceBar
      caption={date(outing.date, 'shortHeading')}
      amount={total}
      label={t('common.toPayment')}
      disabled={!online || outing.participants === 0}
      onPress={startPayment}
    />
  );
}
