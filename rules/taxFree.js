import { ageOn } from './dates.js';
import { sum } from './money.js';

export const DRINKS = ['spirits', 'wine', 'beer'];

export const CATEGORIES = ['fragrance', 'skincare', 'sweets', 'accessories', 'kids', ...DRINKS];

const SPIRITS_ABOVE_PERCENT = 22;
const AGE_LIMITS = { spirits: 20, wine: 18, beer: 18 };

/** Which of `DRINKS` the law takes a product for, if any. Strength decides, where it is stated. */
export function drinkOf({ category, alcohol_percent }) {
  if (alcohol_percent > SPIRITS_ABOVE_PERCENT) return 'spirits';
  if (alcohol_percent > 0) return category === 'beer' ? 'beer' : 'wine';
  return DRINKS.find((drink) => drink === category);
}

export const oldEnoughFor = (drink, traveller, date) =>
  ageOn(traveller.birth_date, date) >= AGE_LIMITS[drink];

/** `asker` is the traveller who has asked to see alcohol, if one has. */
export function mayBeOffered(product, asker, today) {
  const drink = drinkOf(product);
  return !drink || (Boolean(asker) && oldEnoughFor(drink, asker, today));
}

export const orderTotal = (lines) => sum(lines.map(({ qty, price }) => qty * price));
