import { randomUUID } from 'node:crypto';

import { POSITION_STEP } from '@solferd/rules/lists.js';
import { insertMissingItems } from '@solferd/server/models/lists.js';

/** Gives a booking these items. Before its first sign-in, they take the place of the defaults. */
export const fillList = ({ db }, booking, list, texts) =>
  insertMissingItems(
    db,
    texts.map((text, at) => ({
      booking_id: booking.id,
      id: randomUUID(),
      list,
      text,
      position: at * POSITION_STEP,
    })),
  );
