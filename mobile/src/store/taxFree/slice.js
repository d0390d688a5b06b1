import { createSlice } from '@reduxjs/toolkit';
import { sum } from '@solferd/rules/money.js';

import { purchasePaid } from '../payment/slice';

// `quantities` are by product. `legId` is the flight chosen for delivery, and `askerId` the
// traveller who has asked to see alcohol.
export const cartSlice = createSlice({
  name: 'cart',
  initialState: { quantities: {} },
  reducers: {
    quantityChosen(cart, { payload: { id, qty, legId } }) {
      cart.legId = legId;
      if (qty > 0) cart.quantities[id] = qty;
      else delete cart.quantities[id];
    },
    legChosen(cart, { payload: legId }) {
      cart.legId = legId;
    },
    askerChanged(cart, { payload: askerId }) {
      cart.askerId = askerId;
    },
    catalogueSeen({ quantities }, { payload: offered }) {
      for (const id of Object.keys(quantities)) if (!offered.includes(id)) delete quantities[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(purchasePaid, (cart, { payload: { order } }) =>
      order.purpose === 'taxfree' ? { quantities: {}, askerId: cart.askerId } : cart,
    ),
});

export const { quantityChosen, legChosen, askerChanged, catalogueSeen } = cartSlice.actions;

export const selectCartCount = (pocket) => sum(Object.values(pocket.cart.quantities));
