import { approvals } from '#domain/records/approvals.js';
import { recordRoutes } from '../../core/http/record-routes.js';
import { reviewJobs } from './jobs.js';
import { requestApproval } from './service.js';

export { approvedTexts, asMessengerTemplate, receiveVerdict, recheckOnReconnect } from './service.js';

export function approvalsFeature(context) {
  const { pollApprovals, submitApproval, checkApprovals } = reviewJobs(context);
  return {
    routes: (app) => recordRoutes(app, context.store, approvals, { create: requestApproval }),
    schedule: { poll_approvals: '*/10 * * * *' },
    jobs: { poll_approvals: pollApprovals },
    outsideJobs: { submit_approval: submitApproval, check_approvals: checkApprovals },
  };
}
