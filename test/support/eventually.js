import { retry } from 'es-toolkit';

/** Runs `check` until it stops throwing, for work that the server does after it has answered. */
export const eventually = (check) => retry(async () => check(), { retries: 300, delay: 50 });
