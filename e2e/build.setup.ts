import { spawnSync } from 'node:child_process';
import { expect, test } from '@playwright/test';
import { PROJECT_DIRECTORY } from '../scripts/common/project';

test('npm run build succeeds', () => {
  const { status, stdout, stderr } = spawnSync('npm', ['run', 'build'], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });

  expect(status, stdout + stderr).toBe(0);
});
