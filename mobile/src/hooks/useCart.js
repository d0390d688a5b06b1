import { taxFreeClosesAt } from '@solferd/rules/cutoffs.js';
import { useEffect } from 'react';

import { extrasRequests } from '../api/extras';
import { catalogueSeen, legChosen, quantityChosen } from '../store/taxFree/slice';
import { useLegSale } from './useLegSale';
import { useOnline } from './useOnline';
import { usePocket, usePocketDispatch, useTrip } from './usePocket';
import { useRemote } from './useRemote';

/** The stored cart, priced by the catalogue as it is now. */
export function useCart() {
  const dispatch = usePocketDispatch();
  const online = useOnline();
  const { legId, askerId, quantities } = usePocket((pocket) => pocket.cart);
  const sale = useLegSale(useTrip().legs, taxFreeClosesAt, legId);
  const catalogue = useRemote(extrasRequests.goods(askerId));
  const goods = catalogue.currentData?.items;

  useEffect(() => {
    if (goods) dispatch(catalogueSeen(goods.map(({ id }) => id)));
  }, [dispatch, goods]);

  const products = (goods ?? []).map((product) => ({
    ...product,
    qty: quantities[product.id] ?? 0,
  }));
  return {
    sale,
    catalogue,
    askerId,
    products,
    lines: products.filter(({ qty }) => qty > 0),
    canOrder: online && sale.open,
    chooseLeg: (id) => dispatch(legChosen(id)),
    setQuantity: (id, qty) => dispatch(quantityChosen({ id, qty, legId: sale.leg.id })),
  };
}
