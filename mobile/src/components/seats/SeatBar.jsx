import { sum } from '@solferd/rules/money.js';

import { useOnline } from '../../hooks/useOnline';
import { usePocket } from '../../hooks/usePocket';
import { usePurchase } from '../../hooks/usePurchase';
import { useWords } from '../../hooks/useWords';
import { Chips } from '../Chip';
import { Notice, ProblemNotice } from '../Notice';
import { PriceBar } from '../Price';

/** Whose seat is being chosen, what stands in the way, and the way to Payment. */
export function SeatBar({ sale, seating }) {
  const { picks, priced, lostCodes, sitters, active, problem, submitted, act } = seating;
  const { t, facts } = useWords();
  const online = useOnline();
  const { buy, refusal, awaitsResult } = usePurchase('seat');
  const total = sum(priced.map((seat) => seat.due));
  // One payment covers one leg, so its confirmation leads to the other if that has picks too.
  const selections = usePocket((pocket) => pocket.seatPicks);
  const unpaidLeg = sale.openLegs.find(
    ({ id }) => id !== sale.leg.id && selections[id]?.picks.length > 0,
  );

  const losesLegroom = priced.some(
    (seat) =>
      seat.class === 'standard' &&
      sale.leg.seats.some(
        (owned) => owned.traveller_id === seat.traveller_id && owned.class === 'extra_legroom',
      ),
  );

  function getVisibleProblem() {
    if (submitted && refusal) return { ...refusal, codes: refusal.codes?.join(', ') };
    // The map shows the seats that this phone's own payment holds as taken too.
    if (lostCodes.length > 0 && !submitted && !awaitsResult)
      return { code: 'seat_taken', codes: lostCodes.join(', ') };
    return problem;
  }

  function pay() {
    act({ type: 'submitted' });
    buy({
      order: { leg_id: sale.leg.id, seats: picks },
      title: sale.flight,
      lines: priced.map(({ code, traveller_id, due }) => {
        const { name, bought } = sitters.find(({ id }) => id === traveller_id);
        return {
          label: t(bought ? 'seats.change' : 'seats.line', { code, name, bought }),
          amount: due,
        };
      }),
      total,
      done: {
        message: t('seats.done', { context: unpaidLeg && `${unpaidLeg.direction}Unpaid` }),
        href: `/seats?leg=${(unpaidLeg ?? sale.leg).id}`,
      },
    });
  }

  return (
    <>
      <ProblemNotice problem={getVisibleProblem()} />
      {losesLegroom && <Notice tone="warning" message={t('seats.noRefund')} />}
      <Chips
        label={t('seats.choosingFor')}
        options={sitters.map(({ id, name, code }) => ({
          value: id,
          icon: code ? 'seat-passenger' : 'account-outline',
          label: facts(name.split(' ')[0], code),
        }))}
        value={active.id}
        onChange={(id) => act({ type: 'turned', id })}
      />
      <PriceBar
        caption={t('seats.count', { count: picks.length })}
        amount={total}
        label={t(picks.length > 0 && total === 0 ? 'common.continue' : 'common.toPayment')}
        disabled={!online || picks.length === 0}
        onPress={pay}
      />
    </>
  );
}
