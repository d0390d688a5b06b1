import { retry } from 'es-toolkit';

/** Retries `assertion` until it stops throwing, for work that the server does after responding. */
export const waitUntil = (assertion) => retry(async () => assertion(), { retries: 300, delay: 50 });
