import { seedDemo } from '@solferd/dev/demo/index.js';
import { testCard } from '@solferd/test/support/client.js';
import { startTestServer } from '@solferd/test/support/server.js';

/** The tests call the real API, so no mocked response can drift from it. */
export default async function startServer() {
  const server = await startTestServer({
    prepare: (context) => seedDemo(context, { mainOnly: true }),
  });
  globalThis.server = server;

  // Jest's workers inherit only the environment.
  const { token, account } = await server.guide();
  process.env.API_URL = server.url;
  process.env.GUIDE_SESSION = JSON.stringify({ token, account });
  process.env.TEST_CARD = JSON.stringify(testCard());
}
