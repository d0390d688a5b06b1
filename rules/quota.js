// The Norwegian customs quota, in millilitres.
import { sum } from './money.js';
import { drinkOf, DRINKS, oldEnoughFor } from './taxFree.js';

const EACH = { spirits: 1000, wine: 1500, beer: 2000 };
const INSTEAD_OF_SPIRITS = 1500;

/**
 * `{ drink, used, allowed }` for each of `DRINKS`, for a party that brings these order lines home
 * on `date`. Whoever carries no spirits has more room for wine, and wine's spare room goes to beer.
 */
export function customsQuota(travellers, date, lines) {
  const people = (drink) => travellers.filter((one) => oldEnoughFor(drink, one, date)).length;
  const used = (drink) =>
    sum(
      lines
        .filter((line) => drinkOf(line) === drink)
        .map(({ qty, volume_ml }) => qty * (volume_ml ?? 0)),
    );

  const carryingSpirits = Math.min(people('spirits'), Math.ceil(used('spirits') / EACH.spirits));
  const wine = people('wine') * EACH.wine + (people('wine') - carryingSpirits) * INSTEAD_OF_SPIRITS;
  const allowed = {
    spirits: people('spirits') * EACH.spirits,
    wine,
    beer: people('beer') * EACH.beer + Math.max(0, wine - used('wine')),
  };
  return DRINKS.map((drink) => ({ drink, used: used(drink), allowed: allowed[drink] }));
}
