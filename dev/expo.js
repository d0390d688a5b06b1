import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

/** Runs Expo's command line on the browser entry, with no account or hosted service. */
export const runExpo = (args, environment) =>
  spawn(process.execPath, [CLI, ...args], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: { ...process.env, ...SELF_CONTAINED, ...environment },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
