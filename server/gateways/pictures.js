import { MAX_PICTURE_BYTES } from '@solferd/rules/pictures.js';

import { createHttpClient } from './http.js';

const PATIENCE = 5000;

/** Fetches pictures from the addresses that the operator has imported. */
export function createPictureGateway() {
  const client = createHttpClient('Picture', {
    responseType: 'arraybuffer',
    maxContentLength: MAX_PICTURE_BYTES,
  });
  return {
    fetch: async (url) => (await client.get(url, { signal: AbortSignal.timeout(PATIENCE) })).data,
  };
}
