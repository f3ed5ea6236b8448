import { expect, test } from 'vitest';
import { incidentSchema } from '../../src/incidents/schemas.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { writeTemporaryFiles } from '../support/temporaryFiles.js';
import { lowerAustria } from './support/fixtures.js';
import { runScript } from './support/runScript.js';

// The command uses the real clock, so the alarm date lies far in the past.
const ROWS = [{ n: '9', d: '04.03.2020' }, { n: '8', d: '05.03.2020' }, { d: '' }];
const BODY = JSON.stringify(lowerAustria.buildJson(ROWS));

test('a saved response gives API incidents in row order, with source ids and warnings', async () => {
  const cwd = writeTemporaryFiles({ 'response.json': BODY });

  const { stdout } = await runScript('source:inspect', ['no', 'response.json'], { cwd });

  const { incidents, warnings } = JSON.parse(stdout);
  expect(incidents).toEqual(
    ['9', '8'].map((sourceId, index) => ({ ...incidentSchema.parse(incidents[index]), sourceId })),
  );
  expect(warnings).toEqual(['Row 3 was skipped: `d` is missing or invalid']);
});

test('without a file it requests the configured source and its details', async () => {
  const origin = await startLoopbackServer((request, response) => {
    response.end(request.url === '/list' ? BODY : '{"Dispo":[{"n":"Eggenburg"}]}');
  });

  const { stdout } = await runScript('source:inspect', ['NO'], {
    env: { SOURCE_NO_URL: `${origin}/list` },
  });

  expect(JSON.parse(stdout).incidents[0].departmentIds).toEqual(['no-eggenburg']);
});

test.each([
  [['B', 'page.html'], 'Source B: Response is not valid JSON'],
  [['B', 'missing.json'], 'Cannot read missing.json: ENOENT'],
  [['T'], 'Set SOURCE_T_URL'],
  [['W'], 'CODE is one of NO, OO, ST, T, V, B'],
])('the arguments %j exit with status 1 and the cause', async (scriptArguments, cause) => {
  const cwd = writeTemporaryFiles({ 'page.html': '<html>' });

  expect(await runScript('source:inspect', scriptArguments, { cwd })).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
});
