import { tasks } from '#domain/records/tasks.js';
import { systemOf } from '../../core/db/transaction.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { takeTask } from './assignment.js';
import { addExtraClean } from './check-out-cleans.js';
import { sendIssueAlert } from './issue-alerts.js';
import { sendTaskNotice } from './notices.js';
import { createTask, editTask } from './service.js';

export { reassignOpenTasks } from './assignment.js';
export { planTasksOnBooking } from './booking-changes.js';
export { queueIssueAlert } from './issue-alerts.js';
export { NOTICE_DELAY_MS, queueTaskNotices } from './notices.js';
export { planTasksOnApartment, refreshOnTask, releaseTasksOnMember } from './reactions.js';

export const tasksFeature = ({ store, config }) => ({
  routes(app) {
    recordRoutes(app, store, tasks, {
      create: createTask,
      edit: editTask,
      // A cancelled task stays listed, with its comment and photos.
      remove: (tx, id) => editTask(tx, id, { status: 'cancelled' }, { changedAt: +tx.now }),
    });
    actionRoute(app, store, tasks, 'take', takeTask);
    actionRoute(app, store, tasks, 'add-clean', addExtraClean);
  },
  jobs: {
    send_issue_alert: ({ workspaceId, taskId }) =>
      store.write(systemOf(workspaceId), (tx) => sendIssueAlert(tx, taskId, config.publicUrl)),
    send_task_notice: ({ workspaceId, memberId }) =>
      store.write(systemOf(workspaceId), (tx) => sendTaskNotice(tx, memberId, config.publicUrl)),
  },
});
