import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { OperatorError } from '../platform/operator-error.js';
import { explainFailure } from './failures.js';

// Each command is loaded when called: `serve` never loads the demo, and `backup` never loads the routes.
const COMMANDS = [
  {
    name: 'demo',
    flags: ['--no-simulation'],
    about: 'Try it with sample data, on this computer only',
    run: async (args) => (await import('./demo.js')).demo({ simulation: !args.includes('--no-simulation') }),
  },
  { name: 'serve', about: 'Run the real service', run: async () => (await import('./serve.js')).serve() },
  {
    name: 'admin add',
    operands: ['PHONE', 'NAME...'],
    about: 'Make an admin',
    run: async ([phone, ...name]) => (await import('./admin.js')).addAdmin({ phone, name: name.join(' ') }),
  },
  {
    name: 'backup',
    operands: ['FILE'],
    about: 'Save the database and uploads, also while serving',
    run: async ([file]) => (await import('./backups.js')).backup(file),
  },
  {
    name: 'restore',
    operands: ['FILE'],
    about: 'Load a backup into an empty database',
    run: async ([file]) => (await import('./backups.js')).restore(file),
  },
  {
    name: 'move-to-postgres',
    about: 'Copy the embedded database to DATABASE_URL',
    run: async () => (await import('./backups.js')).moveToPostgres(),
  },
  {
    name: 'check',
    about: 'Audit the bookings, seats, money and rewards',
    run: async () => (await import('./check.js')).check(),
  },
];

const usageOf = ({ name, flags = [], operands = [] }) =>
  ['doorstep', name, ...flags.map((flag) => `[${flag}]`), ...operands].join(' ');

const HELP = [
  ...COMMANDS.map((command) => `${usageOf(command).padEnd(36)}${command.about}`),
  '',
  'Settings come from the environment, or from .env in this folder. See docs/operations.md.',
].join('\n');

function fits({ flags = [], operands = [] }, args) {
  const given = args.filter((arg) => !flags.includes(arg));
  if (given.some((arg) => arg.startsWith('--'))) return false;
  return operands.at(-1)?.endsWith('...') ? given.length >= operands.length : given.length === operands.length;
}

async function dispatch(words) {
  if (words.length === 0 || words[0] === 'help' || words.includes('--help') || words.includes('-h')) {
    return console.log(HELP);
  }
  if (words[0] === '--version') return console.log(createRequire(import.meta.url)('../../../package.json').version);

  const command = COMMANDS.find(({ name }) => name.split(' ').every((word, index) => words[index] === word));
  if (!command) throw new OperatorError(`There is no such command.\n\n${HELP}`);
  const args = words.slice(command.name.split(' ').length);
  if (!fits(command, args)) throw new OperatorError(`Usage: ${usageOf(command)}`);

  if (existsSync('.env')) process.loadEnvFile();
  // The database and its backups hold ID documents, so no other user of the machine may read what we write.
  process.umask(0o077);
  return command.run(args);
}

/** Resolves to the exit code, once the command has finished. */
export async function runCommandLine(words) {
  try {
    return (await dispatch(words)) ?? 0;
  } catch (error) {
    console.error(explainFailure(error) ?? error);
    return 1;
  }
}
