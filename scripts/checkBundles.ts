// Exports the production bundles and fails if one contains a module that must not be released.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { listFiles } from './common/listFiles';
import { withTemporaryExport } from './common/temporaryExport';

const FORBIDDEN_MODULE_PATTERN = /^\/(bench|dev|e2e|scripts|server|test)\//;

/** Module paths start with a slash and are relative to the project. */
function listBundledModules(outputDirectory: string): string[] {
  return listFiles(outputDirectory, ['.map']).flatMap(
    (sourceMapPath): string[] => JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources,
  );
}

for (const platform of ['android', 'ios', 'web'] as const) {
  const modulePaths = withTemporaryExport(platform, listBundledModules);
  assert.ok(modulePaths.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_MODULE_PATTERN.test(modulePath),
  );
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The ${platform} bundle contains ${forbiddenPaths.join(', ')}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
