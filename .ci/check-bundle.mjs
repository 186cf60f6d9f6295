// Fails if a production bundle contains a module from dev/ or from the tests.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = process.argv[2];

for (const platform of ['ios', 'android']) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8'));

  assert.ok(sources.includes('/App.tsx'), `${mapName} does not list /App.tsx`);
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|e2e|src\/testing)\//.test(source)),
    [],
    `The ${platform} bundle contains development modules`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
