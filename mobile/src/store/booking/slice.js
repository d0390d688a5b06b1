import { createSlice } from '@reduxjs/toolkit';

import { purchasePaid } from '../payment/slice';

export const NEW_TRAVELLER = { name: '', birth_date: '' };

const NO_CHOICES = {
  product: null,
  step: 'departure',
  departure_id: null,
  rooms: null,
  confirmedRooms: null,
};
const NO_DRAFT = {
  ...NO_CHOICES,
  travellers: [NEW_TRAVELLER, NEW_TRAVELLER],
  contact_email: '',
  contact_phone: '',
};

const hasDetails = ({ name, birth_date }) => Boolean(name || birth_date);

/** Shrinking moves the last travellers to `removedTravellers`, and growing restores them. */
function resizeParty(draft, size) {
  const { travellers, removedTravellers = [] } = draft;
  const knownTravellers = [...travellers, ...removedTravellers];
  draft.travellers = Array.from(
    { length: size },
    (_, index) => knownTravellers[index] ?? NEW_TRAVELLER,
  );
  draft.removedTravellers = knownTravellers.slice(size);
}

// The wizard's answers so far. `rooms` is null until the visitor changes our suggestion.
export const draftSlice = createSlice({
  name: 'draft',
  initialState: NO_DRAFT,
  reducers: {
    /** What has been typed is kept, even for another product. */
    draftOpened(draft, { payload: { product, departureId, partySize } }) {
      if (draft.product?.id !== product.id) Object.assign(draft, NO_CHOICES, { product });
      if (departureId) Object.assign(draft, { departure_id: departureId, step: 'departure' });
      const enteredCount = draft.travellers.findLastIndex(hasDetails) + 1;
      if (partySize) resizeParty(draft, Math.max(partySize, enteredCount));
    },
    partyResized(draft, { payload: size }) {
      resizeParty(draft, size);
    },
    draftChanged: (draft, { payload: changes }) => ({ ...draft, ...changes }),
    draftDiscarded: () => NO_DRAFT,
  },
  extraReducers: (builder) =>
    builder.addCase(purchasePaid, (draft, { payload }) => (payload.checkout ? NO_DRAFT : draft)),
});

export const { draftOpened, partyResized, draftChanged, draftDiscarded } = draftSlice.actions;
