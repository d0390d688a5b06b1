import axios from 'axios';

/** An HTTP client whose errors are fresh, since axios's carry the request: cards, codes and keys. */
export function createHttpClient(service, config) {
  const client = axios.create({
    timeout: 10_000,
    maxRedirects: 0,
    maxContentLength: 1e6,
    ...config,
  });
  client.interceptors.response.use(undefined, (error) => {
    const upstreamStatus = error.response?.status;
    const failure = new Error(`${service} failed: ${upstreamStatus ?? error.code}`);
    throw Object.assign(failure, { upstreamStatus });
  });
  return client;
}
