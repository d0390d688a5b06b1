import { createSlice } from '@reduxjs/toolkit';

import { purchasePaid } from '../payment/slice';

export const NEW_TRAVELLER = { name: '', birth_date: '' };

const NO_CHOICES = { product: null, step: 'departure', departure_id: null, rooms: null };
const NO_DRAFT = {
  ...NO_CHOICES,
  travellers: [NEW_TRAVELLER, NEW_TRAVELLER],
  contact_email: '',
  contact_phone: '',
};

const resized = (travellers, length) =>
  Array.from({ length }, (_, at) => travellers[at] ?? NEW_TRAVELLER);

// The wizard's answers so far. `rooms` is null until the visitor changes our suggestion.
export const draftSlice = createSlice({
  name: 'draft',
  initialState: NO_DRAFT,
  reducers: {
    /** What has been typed is kept, even for another product. */
    draftOpened(draft, { payload: { product, departureId, partySize } }) {
      if (draft.product?.id !== product.id) Object.assign(draft, NO_CHOICES, { product });
      if (departureId) Object.assign(draft, { departure_id: departureId, step: 'departure' });
      const untouched = draft.travellers.every(({ name, birth_date }) => !name && !birth_date);
      if (partySize && untouched) draft.travellers = resized(draft.travellers, partySize);
    },
    partyResized(draft, { payload: size }) {
      draft.travellers = resized(draft.travellers, size);
    },
    draftChanged: (draft, { payload: changes }) => ({ ...draft, ...changes }),
    draftDiscarded: () => NO_DRAFT,
  },
  extraReducers: (builder) =>
    builder.addCase(purchasePaid, (draft, { payload }) => (payload.checkout ? NO_DRAFT : draft)),
});

export const { draftOpened, partyResized, draftChanged, draftDiscarded } = draftSlice.actions;
