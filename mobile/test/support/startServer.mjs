import { seedDemo } from '@solferd/dev/demo/index.js';
import { startTestServer } from '@solferd/test/support/server.js';

/** The tests call the real API, so there are no made-up answers to fall out of step with it. */
export default async function startServer() {
  globalThis.server = await startTestServer({
    prepare: (context) => seedDemo(context, { mainOnly: true }),
  });
  process.env.API_URL = globalThis.server.url;
  process.env.OPERATOR_KEY = globalThis.server.operator.token;
}
