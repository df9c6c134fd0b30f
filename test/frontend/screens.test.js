// Jest reloads every module for each test file, and loading the app takes seconds. So this one file runs all of
// the *.screens.js suites. To run one of them: npm run test:screens -- -t '^calendar'
import { readdirSync } from 'node:fs';
import { Platform } from 'react-native';
import { IS_FULL_RUN } from '../support/full-run';
// Imported here so that its hooks apply to every suite, not only to the first that imports it.
import './support/app';

const SUFFIX = '.screens.js';

// These suites exercise what differs between iOS and Android.
const BOTH_PLATFORMS_SUITES = ['access', 'onboarding', 'phone'];

/** The other suites take turns between the presets, except in a full run. */
function runsOnThisPlatform(suiteName, index) {
  if (IS_FULL_RUN || BOTH_PLATFORMS_SUITES.includes(suiteName)) return true;
  return Platform.OS === (index % 2 === 0 ? 'ios' : 'android');
}

const suiteNames = readdirSync('test/frontend')
  .filter((fileName) => fileName.endsWith(SUFFIX))
  .map((fileName) => fileName.replace(SUFFIX, ''))
  .filter(runsOnThisPlatform);

describe.each(suiteNames)('%s', (suiteName) => {
  require(`./${suiteName}${SUFFIX}`);
});
