// Fails a hung request. It is not a bound on latency.
const RESPONSE_TIMEOUT_MS = 60_000;

export const REQUEST_PARTS = ['params', 'query', 'headers', 'body'];

export const getRouteName = ({ method, path }) => `${method.toUpperCase()} ${path}`;

/** Returns the key path of every nested value, such as `['body', 'seats', '0', 'code']`. */
export function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

/** Sends `params` and `query` without encoding them, and a string `body` without serializing it. */
export async function sendRouteRequest(server, route, token, request) {
  const { params, query = {}, headers, body } = request;
  const path = route.path.replace(/:(\w+)/g, (_match, name) => params[name]);
  const queryPairs = Object.entries(query).map(([name, value]) => `${name}=${value}`);
  const response = await fetch(`${server.url}${path}?${queryPairs.join('&')}`, {
    method: route.method.toUpperCase(),
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(RESPONSE_TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}
