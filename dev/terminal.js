import { once } from 'node:events';
import { createServer } from 'node:net';

import { DEMO_BOOKINGS, DEMO_GUIDES } from './demo/logins.js';

const PROGRESS_STEP = 25;

export function giveUp(reason) {
  console.error(reason);
  process.exit(1);
}

/** `setting` is the environment variable that chooses another port. */
export async function requireFreePort(setting, port, host) {
  const probe = createServer();
  try {
    await once(probe.listen(Number(port), host), 'listening');
  } catch ({ code }) {
    const trouble = code === 'EADDRINUSE' ? 'is in use' : `can't be used (${code})`;
    giveUp(`Port ${port} ${trouble}. Free it, or choose another with ${setting}.`);
  }
  await once(probe.close(), 'close');
}

export function createProgressPrinter() {
  const printed = {};
  return (job, share) => {
    const percent = Math.floor((share * 100) / PROGRESS_STEP) * PROGRESS_STEP;
    if (printed[job] !== percent) console.log(`Demo ${job}: ${percent} %`);
    printed[job] = percent;
  };
}

export function printLogins() {
  console.log('\nTravellers sign in with a booking number and an e-mail. The code shows here.');
  for (const { booking_number, contact_email, story } of DEMO_BOOKINGS)
    console.log(`  ${booking_number}  ${contact_email.padEnd(23)}${story}`);
  console.log('\nGuides sign in with an e-mail alone.');
  for (const { email, destination } of DEMO_GUIDES)
    console.log(`  ${email.padEnd(33)}${destination}`);
}
