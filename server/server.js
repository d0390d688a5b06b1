import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApp } from './app.js';
import { closeContext, openContext } from './context.js';
import { startJobs } from './jobs/index.js';
import { startRealtime } from './realtime/index.js';

/**
 * Starts one server process's work. Each entry calls it with its own outside services, and may
 * `prepare(context)` the database before the first request and add `extraRoutes(context)`.
 */
export async function startServer({ prepare, extraRoutes, ...parts }) {
  const context = await openContext(parts);
  await prepare?.(context);
  const http = createServer(createApp(context, extraRoutes));
  const stopRealtime = await startRealtime(context, http);
  const stopJobs = startJobs(context);

  const { HOST, PORT } = context.settings;
  await once(http.listen(PORT, HOST), 'listening');

  return {
    context,
    url: `http://${HOST}:${http.address().port}`,
    /** Lets requests under way finish first. */
    async stop() {
      await Promise.all([once(http.close(), 'close'), stopRealtime(), stopJobs()]);
      await closeContext(context);
    },
  };
}

export function stopOnSignal(server) {
  let stopping;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= server.stop().then(() => process.exit(0))));
  }
}
