import { systemOf } from '../../core/db/transaction.js';
import { raiseAlert, textAlert } from './service.js';

export { notifyMember } from './service.js';
export { followAlertSettings, watchAutomaticSend, watchWaitingGuest } from './watching.js';

export const alertsFeature = (context) => ({
  jobs: {
    raise_alert: ({ workspaceId, ...alert }) =>
      context.store.write(systemOf(workspaceId), (tx) => raiseAlert(context, tx, alert)),
  },
  outsideJobs: { text_alert: (alert) => textAlert(context, alert) },
});
