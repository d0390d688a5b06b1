import { register } from 'prom-client';

import { backlog } from '../metrics.js';
import { findBacklog, pingDatabase } from '../models/monitoring.js';
import { Refusal } from '../refusal.js';

export async function showReadiness({ db, log }) {
  try {
    await pingDatabase(db);
  } catch (error) {
    log.warn({ err: error }, 'not ready');
    throw new Refusal(503, 'not_ready', 'The database does not answer');
  }
  return { status: 'ready' };
}

export async function showMetrics({ db, clock }) {
  const figures = await findBacklog(db, clock.now());
  for (const [name, gauge] of Object.entries(backlog)) gauge.set(figures[name]);
  return { name: 'metrics.txt', content: await register.metrics() };
}
