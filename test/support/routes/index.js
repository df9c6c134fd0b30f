import { ACCOUNT_SAMPLES } from './samples/accounts.js';
import { MESSAGING_SAMPLES } from './samples/messaging.js';
import { OPERATION_SAMPLES } from './samples/operations.js';
import { PUBLIC_SAMPLES } from './samples/public.js';
import { READ_SAMPLES } from './samples/reads.js';
import { STAY_SAMPLES } from './samples/stays.js';

export { isInAudience } from './actors.js';
export { createRouteFixture } from './fixture.js';
export { findSentinelNames, getAllowedNames, SENTINEL_RECORDS } from './sentinels.js';

/** At least one valid request for every route. The rights test and the routes benchmark both send them. */
export const ROUTE_SAMPLES = [
  ...READ_SAMPLES,
  ...PUBLIC_SAMPLES,
  ...STAY_SAMPLES,
  ...OPERATION_SAMPLES,
  ...MESSAGING_SAMPLES,
  ...ACCOUNT_SAMPLES,
];

/** Throws unless each of `routes`, from `collectRoutes`, has a sample. */
export function assertRoutesHaveSamples(routes) {
  const missingKeys = routes
    .map(({ key }) => key)
    .filter((key) => !ROUTE_SAMPLES.some((sample) => sample.key === key));
  if (missingKeys.length > 0) {
    throw new Error(`No sample in test/support/routes/samples for: ${missingKeys.join(', ')}`);
  }
}
