import { execFile } from 'node:child_process';
import path from 'node:path';
import { STATE_CODES } from '../../../src/states/states.js';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const DISCONNECTED_SOURCES = Object.fromEntries(
  STATE_CODES.map((code) => [`SOURCE_${code}_URL`, 'off']),
);

/** Runs an npm script of the server from the directory `cwd`, as an operator would. */
export function runScript(scriptName, scriptArguments, { cwd, env } = {}) {
  const npmArguments = [
    'run',
    '--silent',
    '--prefix',
    SERVER_DIRECTORY,
    scriptName,
    '--',
    ...scriptArguments,
  ];
  const options = { cwd, env: { ...process.env, ...DISCONNECTED_SOURCES, ...env } };
  return new Promise((resolve) => {
    execFile('npm', npmArguments, options, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, stdout, stderr });
    });
  });
}
