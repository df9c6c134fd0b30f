// Jest reloads every module for each test file, and loading the app takes seconds. So this one file runs all of
// the *.screens.js suites. To run one of them: npm run test:screens -- -t '^calendar'
import { readdirSync } from 'node:fs';
// Imported here so that its hooks apply to every suite, not only to the first that imports it.
import './support/app';

const SUFFIX = '.screens.js';

const suiteNames = readdirSync('test/frontend')
  .filter((fileName) => fileName.endsWith(SUFFIX))
  .map((fileName) => fileName.replace(SUFFIX, ''));

describe.each(suiteNames)('%s', (suiteName) => {
  require(`./${suiteName}${SUFFIX}`);
});
