// Imports no package, because it also runs where the server's packages are not installed.
import { parseArgs } from 'node:util';
import { DEFAULT_PORT, readEnvironment } from '../src/config/environment.js';
import { exitOnStartError, StartError } from '../src/config/startError.js';
import type { Problem } from '../src/http/problem.js';
import { postJson } from './postJson.js';

const USAGE = `Usage: npm run simulate -- COMMAND [OPTIONS]

  incident  --state CODE [--department NAME]... [--municipality NAME] [--district-id ID]
            [--scenario NAME] [--minutes-ago N] [--omit FIELD]...
  drill     like incident, without --scenario
  end       [--state CODE] [--incident-id ID]
  fail      [--state CODE] [--mode status|html]
  delay     [--state CODE] --delay-ms N
  recover   [--state CODE]

Without --state, a command applies to all six sources.`;

const OPTIONS = {
  state: { type: 'string' },
  department: { type: 'string', multiple: true },
  municipality: { type: 'string' },
  'district-id': { type: 'string' },
  scenario: { type: 'string' },
  'minutes-ago': { type: 'string' },
  omit: { type: 'string', multiple: true },
  'incident-id': { type: 'string' },
  mode: { type: 'string' },
  'delay-ms': { type: 'string' },
} as const;

function convertToCamelCase(optionName: string): string {
  return optionName.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function parseOptions(args: string[]): object {
  try {
    const entries = Object.entries(parseArgs({ args, options: OPTIONS }).values);
    return Object.fromEntries(entries.map(([name, value]) => [convertToCamelCase(name), value]));
  } catch (error) {
    throw new StartError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

async function main(): Promise<void> {
  const [command, ...args] = process.argv.slice(2);
  if (!command || command.startsWith('-')) throw new StartError(USAGE);
  const port = readEnvironment().PORT?.trim() || DEFAULT_PORT;
  const url = `http://127.0.0.1:${port}/dev/simulator/${encodeURIComponent(command)}`;
  const response = await postJson(url, parseOptions(args)).catch(() => {
    throw new StartError(`No server answers on port ${port}. Start it with "npm run dev".`);
  });
  if (!response.ok) throw new StartError(((await response.json()) as Problem).detail);
  console.log(response.status === 204 ? 'OK' : JSON.stringify(await response.json(), null, 2));
}

await main().catch(exitOnStartError);
