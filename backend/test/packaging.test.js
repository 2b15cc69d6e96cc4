import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';

const dependenciesOf = (folder) =>
  JSON.parse(readFileSync(new URL(`../../${folder}/package.json`, import.meta.url))).dependencies;

// Installing the package ignores its workspaces, so the root names what the server needs as well.
it("the package depends on the server's libraries, at the workspaces' versions", () => {
  const root = dependenciesOf('.');
  const usedOfCore = Object.entries(dependenciesOf('core')).filter(([name]) => name in root);
  assert.deepEqual(root, {
    ...Object.fromEntries(usedOfCore),
    ...dependenciesOf('backend'),
    '@kirana/core': 'file:core',
  });
});
