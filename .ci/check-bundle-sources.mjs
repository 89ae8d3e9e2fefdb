/** Fails if the source map given as the argument lists a file that must not ship in the app. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE =
  /^(dev|server|__tests__)\/|node_modules\/react-native-web\//;

const sourceMapPath = process.argv[2];
const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
const sourcePaths = sources.map(source => path.relative('.', source));

assert(
  sourcePaths.includes('App.tsx'),
  `${sourceMapPath} does not list App.tsx.`,
);

const forbiddenPaths = sourcePaths.filter(sourcePath =>
  FORBIDDEN_SOURCE.test(sourcePath),
);
assert(
  forbiddenPaths.length === 0,
  `${sourceMapPath} lists files that must not ship:\n${forbiddenPaths.join(
    '\n',
  )}`,
);
console.log(`Checked ${sourcePaths.length} source files.`);
