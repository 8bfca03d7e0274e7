#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

const COMMANDS = {
  start: { about: 'Start the server, and print the set-up link on the first start' },
  demo: { about: 'Start with sample organizations in ./data-demo, and print their sign-ins' },
  backup: {
    operand: '<file>',
    about: 'Write the database and files to one archive. The server may be running',
  },
  restore: { operand: '<file>', about: 'Load an archive into an installation that holds no data' },
  operator: { operand: '<email>', about: 'Make that account the operator, who adds organizations' },
};

const usage = (name) => [name, COMMANDS[name].operand].filter(Boolean).join(' ');
const HELP = `Usage: crewline <command>

${Object.entries(COMMANDS)
  .map(([name, { about }]) => `  ${usage(name).padEnd(20)}${about}`)
  .join('\n')}

  --lan               With start or demo: let a phone on the local network in, over plain HTTP
  --help, --version

Settings come from the environment:

  HOST, PORT          Where to listen (127.0.0.1, 8000)
  DATA_DIR            Embedded database, files and generated secrets (./data)
  DATABASE_URL        PostgreSQL, in place of the embedded database
  SMTP_URL            Mail server. Without one, mail is written to DATA_DIR/outbox
  PUBLIC_URL          The address that people use, and the base of links in mail

docs/configuration.md lists them all.`;

function misuse(problem) {
  console.error(`${problem}\n\n${HELP}`);
  process.exit(2);
}

function parse() {
  const options = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
    lan: { type: 'boolean' },
  };
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    return misuse(error.message);
  }
}

async function runCommand([name, ...operands], env) {
  if (!Object.hasOwn(COMMANDS, name)) misuse(name ? `There is no command "${name}".` : 'Name a command.');
  if (operands.length !== (COMMANDS[name].operand ? 1 : 0)) misuse(`Write it as: crewline ${usage(name)}`);
  // Whatever the server writes is for its own account alone.
  process.umask(0o077);
  try {
    const { default: command } = await import(`./commands/${name}.js`);
    await command(env, ...operands);
  } catch (error) {
    // Errors with a code are expected ones, whose message says what to do. Any other is a bug.
    console.error(`crewline ${name}: ${error.code ? error.message || error.code : error.stack}`);
    process.exit(1);
  }
}

const { values, positionals } = parse();
if (values.help) console.log(HELP);
else if (values.version)
  console.log(JSON.parse(readFileSync(new URL('../../../package.json', import.meta.url))).version);
else await runCommand(positionals, { ...process.env, ...(values.lan && { LOCAL_NETWORK: 'true' }) });
