import { MAX_PICTURE_BYTES } from '@solferd/rules/pictures.js';

const PATIENCE = 15_000;
const SLOWEST_BYTES_PER_MS = 20;

const binary = (url, size) => ({
  url,
  responseType: 'arraybuffer',
  timeout: PATIENCE + Math.round(size / SLOWEST_BYTES_PER_MS),
});

export const guidebookRequests = {
  edition: () => ({ url: '/guidebook' }),
  zip: (size) => binary('/guidebook/zip', size),
  picture: (url) => binary(url, MAX_PICTURE_BYTES),
};
