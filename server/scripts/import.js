import { readFile } from 'node:fs/promises';

import { Argument, Option, program } from 'commander';
import dotenv from 'dotenv';

import { closeContext, openContext } from '../context.js';
import { importFile } from '../imports/importFile.js';
import { kinds } from '../imports/kinds/index.js';
import { withdrawals } from '../imports/withdrawals.js';
import { Refusal } from '../refusal.js';
import { readSomeSettings, SettingsError } from '../settings.js';

const SETTINGS = [
  'DATABASE_URL',
  'DATABASE_POOL_SIZE',
  'BALANCE_DUE_DAYS',
  'PUSH_URL',
  'LOG_LEVEL',
];

const onProgress = (rows) =>
  process.stderr.write(`Rows read: ${rows}${process.stderr.isTTY ? '\r' : '\n'}`);

const onIgnored = (names) => console.error(`Columns passed over: ${names.join(', ')}`);

async function run(kindName, path, { withdraw, ...options }) {
  const kind = (withdraw ? withdrawals : kinds)[kindName];
  if (!kind) program.error(`Only these can be withdrawn: ${Object.keys(withdrawals).join(', ')}.`);
  const settings = readSomeSettings(process.env, SETTINGS);
  const bytes = await readFile(path);

  // Mail and pushes are only queued here. The server delivers them.
  const context = await openContext({
    settings,
    clock: { now: () => new Date() },
    push: Boolean(settings.PUSH_URL),
  });
  try {
    const { rows, changed } = await importFile(context, kind, bytes, {
      ...options,
      onProgress,
      onIgnored,
    });
    const outcome = `Rows read: ${rows}. ${withdraw ? 'Withdrawn' : 'New or changed'}: ${changed}.`;
    console.log(options.dryRun ? `${outcome} This was a dry run, so nothing was stored.` : outcome);
  } finally {
    await closeContext(context);
  }
}

// Without the `--`, npm keeps this flag for itself, and the import would be a real one.
const dryRun = new Option('--dry-run', 'check every row, and store nothing').env(
  'npm_config_dry_run',
);

dotenv.config({ quiet: true });

await program
  .name('npm run import --')
  .description('Stores every row of a file, or none. See docs/importing.md.')
  .addArgument(new Argument('<kind>', 'what the file holds').choices(Object.keys(kinds)))
  .argument('<file>', 'a CSV or xlsx file')
  .addOption(dryRun)
  .option('--withdraw', 'delete what the rows name')
  .option('--sheet <name>', "the workbook's sheet to read")
  .option('--ignore <columns...>', 'columns of your own whose names are like ours')
  .action(run)
  .parseAsync()
  .catch((error) => {
    const expected = error instanceof Refusal || error instanceof SettingsError || error.syscall;
    console.error('Nothing was imported.');
    console.error(expected ? error.message : error);
    process.exitCode = 1;
  });
