import { serve } from '@solferd/test/support/serve.js';

import { createClient, UNREACHABLE } from '../src/api/client';

let server;

afterEach(() => server.close());

test.each([
  [200, 'text/html', '<h1>Hotel Wi-Fi</h1>'],
  [200, 'application/json', '{"booking": {"id'],
  [200, 'application/json', 'null'],
  [200, 'application/json', ''],
  [401, 'text/html', '<h1>Log in to the Wi-Fi</h1>'],
  [401, 'application/json', '{"error": "Unauthorized"}'],
  [404, 'text/plain', 'Not Found'],
  [502, 'text/html', '<h1>Bad Gateway</h1>'],
])('a %d response of %s with the body %j counts as unreachable', async (status, type, body) => {
  server = await serve((_request, response) =>
    response.writeHead(status, { 'Content-Type': type }).end(body),
  );
  const send = createClient(server.url);

  // With no `status`, the problem neither ends the session nor refuses a queued write.
  await expect(send({ url: '/trip' }, {})).rejects.toHaveProperty('problem', { code: UNREACHABLE });
});
