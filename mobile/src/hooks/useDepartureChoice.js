import { bookableDepartures } from '@solferd/rules/pricing.js';
import { useState } from 'react';

import { checkoutRequests } from '../api/checkout';
import { useRemote } from './useRemote';

/** A product's departures for a `wish` of party and dates. Until one is picked, the cheapest is. */
export function useDepartureChoice(productId, firstWish) {
  const query = useRemote(checkoutRequests.departures(productId));
  const [wish, setWish] = useState(firstWish);
  const [pickedId, pick] = useState(null);

  const all = query.currentData ? bookableDepartures(query.currentData, wish.travellers) : [];
  const bookable = all.filter(
    ({ date }) => date >= (wish.from ?? date) && date <= (wish.to ?? date),
  );
  const lowest = Math.min(...bookable.map(({ price_each }) => price_each));
  const selected =
    bookable.find(({ id }) => id === pickedId) ??
    bookable.find(({ price_each }) => price_each === lowest);

  const change = (changes) => setWish({ ...wish, ...changes });
  return { query, wish, change, bookable, selected, pick };
}
