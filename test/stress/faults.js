import { MINUTE } from '@solferd/rules/dates.js';
import sql from 'sql-template-tag';

// The largest step expires every hold, including those of charges in flight.
const CLOCK_STEPS_IN_MINUTES = [1, 3, 6, 10, 16];

/** Kills one server, or occasionally all of them, and starts replacements. */
export async function killServers({ cluster, journal, random }) {
  const runningServers = cluster.getRunningServers();
  const targets = random.bool({ likelihood: 10 })
    ? runningServers
    : [random.pickone(runningServers)];
  journal.incrementCounter('servers killed', targets.length);
  await Promise.all(targets.map(cluster.killServer));
  await cluster.startMissingServers();
}

async function terminateConnections({ db, journal }) {
  const connectionCount = await db.run(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
      and backend_type = 'client backend'`);
  journal.incrementCounter('database connections terminated', connectionCount);
}

function dropSockets({ clients, journal, random }) {
  const targets = clients.filter((client) => client.isConnected() && random.bool());
  for (const client of targets) client.dropSocket();
  journal.incrementCounter('sockets dropped', targets.length);
}

const advanceClock = ({ cluster, random }) =>
  cluster.advanceClock(random.pickone(CLOCK_STEPS_IN_MINUTES) * MINUTE);

/** `interval` is in operations. The intervals are coprime, so the faults combine in varying ways. */
export const PERIODIC_FAULTS = [
  { injectFault: terminateConnections, interval: 130 },
  { injectFault: dropSockets, interval: 47 },
  { injectFault: advanceClock, interval: 41 },
];
