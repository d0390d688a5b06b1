import { parseArgs } from 'node:util';

import { mapValues, once } from 'es-toolkit';

import { runChecks } from './checks/index.js';
import { startHarness } from './harness.js';
import { runStress } from './run.js';
import { takeSnapshot } from './snapshot.js';
import { getStatistics } from './statistics.js';

const DEFAULT_OPTIONS = { seed: '2027', operations: '10000', kills: '50' };
const MIN_OPERATIONS_PER_KILL = 10;
const MAX_PRINTED_VIOLATIONS = 5;

function parseOptions() {
  const { values } = parseArgs({
    options: mapValues(DEFAULT_OPTIONS, (value) => ({ type: 'string', default: value })),
  });
  const { seed, operations, kills } = mapValues(values, Number);
  const areIntegers = [seed, operations, kills].every(Number.isInteger);
  if (!areIntegers || kills < 1 || operations < MIN_OPERATIONS_PER_KILL * kills) {
    console.error(
      `--seed, --operations and --kills must be integers, with kills >= 1 and operations >= ${MIN_OPERATIONS_PER_KILL} * kills.`,
    );
    process.exit(2);
  }
  return { seed, operationCount: operations, killCount: kills };
}

function printStatistics(statistics) {
  for (const [heading, counters] of Object.entries(statistics)) {
    const figures = Object.entries(counters).map(([name, count]) => `${count} ${name}`);
    console.log(heading.padEnd(10), figures.join(', '));
  }
  console.log();
}

function printViolations(violationsByCheck) {
  for (const [name, violations] of Object.entries(violationsByCheck)) {
    console.log(violations.length > 0 ? `✖ ${name}: ${violations.length} violations` : `✔ ${name}`);
    for (const line of violations.slice(0, MAX_PRINTED_VIOLATIONS)) console.log(`    ${line}`);
  }
}

const { seed, operationCount, killCount } = parseOptions();
console.log(`Seed ${seed}: ${operationCount} operations and at least ${killCount} kills.\n`);

const harness = await startHarness(seed);
const stopHarness = once(harness.stop);
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => stopHarness().then(() => process.exit(1)));
}

try {
  await runStress(harness, { operationCount, killCount });
  const snapshot = await takeSnapshot(harness);
  const violationsByCheck = runChecks(snapshot);
  printStatistics(getStatistics(snapshot));
  printViolations(violationsByCheck);
  console.log(`\nFinished in ${Math.round(process.uptime())} s.`);
  if (Object.values(violationsByCheck).flat().length > 0) process.exitCode = 1;
} finally {
  await stopHarness();
}
