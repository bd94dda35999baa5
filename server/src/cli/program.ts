import {
  DAY_MS,
  DEFAULT_SENSOR_TYPE,
  SECOND_MS,
  tagMatchKey,
} from '@sensor-alert/contract';
import { Command, InvalidArgumentError } from 'commander';
import { wholeNumberText } from '../core/settings';
import { VERSION } from '../core/version';
import { DEFAULT_OFFLINE_AFTER_SECONDS } from '../tags/provisioning';

const MOST_TAGS_AT_ONCE = 100_000;
const LONGEST_SILENCE_SECONDS = (30 * DAY_MS) / SECOND_MS;

const wholeNumber = (min: number, max: number) => (text: string) => {
  const { data, error } = wholeNumberText(min, max).safeParse(text.trim());
  if (error) {
    throw new InvalidArgumentError(`${error.issues[0]?.message}.`);
  }
  return data;
};

function sensorType(text: string) {
  const type = text
    .trim()
    .replace(/[\s-]+/g, '_')
    .toUpperCase();
  if (!/^\w{1,40}$/.test(type)) {
    throw new InvalidArgumentError(
      'Use up to 40 letters, digits and underscores.',
    );
  }
  return type;
}

function addTagId(text: string, earlier: string[] = []) {
  const id = text.trim().replace(/\s+/g, '-');
  if (!/^[\w-]{1,40}$/.test(id) || tagMatchKey(id) === '') {
    throw new InvalidArgumentError(
      'Use up to 40 letters, digits, dashes and underscores.',
    );
  }
  earlier.push(id);
  return earlier;
}

// Each command loads its own code, so that the small ones start quickly.
export const program = new Command('sensor-alert')
  .description('Tells a household’s phones when a door or window opens.')
  .version(VERSION)
  .showHelpAfterError('Add --help for usage.');

program
  .command('serve')
  .description(
    'serve the API and the browser app (settings: environment or .env)',
  )
  .action(async () => (await import('./serve')).serve());

program
  .command('demo')
  .description('run a throwaway household with virtual tags')
  .option(
    '--port <port>',
    'where to listen (default: $PORT, or 8090)',
    wholeNumber(0, 65_535),
  )
  .action(async options => (await import('./demo')).demo(options));

const tag = program.command('tag').description('provision and simulate tags');

tag
  .command('add')
  .description('provision unclaimed tags, and print their secrets and labels')
  .argument('[ID...]', 'IDs to use in place of generated ones', addTagId)
  .option(
    '--count <n>',
    'how many IDs to generate',
    wholeNumber(1, MOST_TAGS_AT_ONCE),
  )
  .option('--type <type>', 'the sensor type', sensorType, DEFAULT_SENSOR_TYPE)
  .option(
    '--offline-after <seconds>',
    'the silence after which a tag counts as offline',
    wholeNumber(1, LONGEST_SILENCE_SECONDS),
    DEFAULT_OFFLINE_AFTER_SECONDS,
  )
  .option('--json', 'print only [{id, secret, sensorType}]')
  .action(async (ids, options) =>
    (await import('./tagAdd')).tagAdd(ids ?? [], options),
  );

tag
  .command('simulate')
  .description('act as a tag towards a running server')
  .argument(
    '[reading...]',
    'open, close, heartbeat or battery=N; with none, they are read from standard input',
  )
  .option('--id <id>', 'the tag to be (default: provision a new one)')
  .option('--secret <secret>', 'its secret')
  .option('--url <url>', 'the server (default: PUBLIC_URL)')
  .action(async (words, options) =>
    (await import('./tagSimulate')).tagSimulate(words, options),
  );

program
  .command('backup')
  .description('write a consistent copy of the live SQLite database')
  .argument('<FILE>', 'a new file')
  .action(async file => (await import('./backup')).backup(file));
