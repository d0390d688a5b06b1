import { collectDefaultMetrics, Gauge, Histogram } from 'prom-client';

collectDefaultMetrics({ eventLoopMonitoringPrecision: 100 });

export const requestSeconds = new Histogram({
  name: 'solferd_request_duration_seconds',
  help: 'How long this process took to answer',
  labelNames: ['method', 'route', 'status'],
  buckets: [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5],
});

const gauge = (name, help) => new Gauge({ name: `solferd_${name}`, help });

/** These are read from the database, so every process tells the same. */
export const backlog = {
  waited: gauge('oldest_waiting_question_seconds', 'The longest wait under the 30-minute promise'),
  payments: gauge('unsettled_payments', 'Payments whose outcome is not yet known'),
  overdue: gauge('overdue_payments', 'Unsettled payments whose hold has lapsed'),
  refunds: gauge('unpaid_refunds', 'Refunds that the card gateway has yet to confirm'),
  retrying: gauge('retrying_jobs', 'Mails and pushes that failed and will be tried again'),
  failed: gauge('failed_jobs', 'Mails and pushes that were given up in the last day'),
};
