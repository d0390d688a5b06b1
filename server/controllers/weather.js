import { HOUR, MINUTE } from '@solferd/rules/dates.js';

import { countUse } from '../models/throttles.js';
import { findForecast, findPosition, replaceForecast } from '../models/weather.js';
import { notFound, Refusal } from '../refusal.js';
import { fromNow } from '../time.js';

const FRESH_FOR = HOUR;

/** Fetches under way in this process, by destination, which later callers join. */
const renewals = new Map();

async function renewForecast(context, destinationId) {
  const { db, clock, forecasts, log } = context;
  const position = await findPosition(db, destinationId);
  if (!position) throw notFound('Destination');

  // One try a minute across all processes, so that an outage upstream isn't hammered.
  const now = clock.now();
  const tries = await countUse(db, `forecast:${destinationId}`, now, fromNow(context, MINUTE));
  if (forecasts && tries.count === 1) {
    try {
      await replaceForecast(db, destinationId, await forecasts.fiveDays(position), now);
    } catch (error) {
      log.warn({ err: error }, 'forecast not renewed');
    }
  }
  return findForecast(db, destinationId);
}

export async function showForecast(context, { params: { id } }) {
  const stored = await findForecast(context.db, id);
  if (stored.length > 0 && context.clock.now() - stored[0].fetched_at < FRESH_FOR) return stored;

  if (!renewals.has(id)) {
    renewals.set(
      id,
      renewForecast(context, id).finally(() => renewals.delete(id)),
    );
  }
  const days = await renewals.get(id);
  if (days.length === 0) throw new Refusal(503, 'no_forecast', 'There is no forecast right now');
  return days;
}
