import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

const FORBIDDEN_SOURCE = /^\/(dev|tests|e2e|server(?!\/src\/rules\/))\//;

for (const platform of ['android', 'ios']) {
  const [sourceMapPath] = globSync(`dist/_expo/static/js/${platform}/*.map`);
  assert.ok(sourceMapPath, `No source map in dist/: platform=${platform}`);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  assert.ok(
    sources.includes('/src/registerApp.tsx'),
    `Source paths are not relative to the repository: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  console.log(`The ${platform} bundle holds no dev, test or server code.`);
}
