import { tasks } from '#domain/records/tasks.js';
import { actionRoute, recordRoutes } from '../../core/http/record-routes.js';
import { takeTask } from './assignment.js';
import { createTask, editTask } from './service.js';

export { reassignOpenTasks } from './assignment.js';

export const tasksFeature = ({ store }) => ({
  routes(app) {
    recordRoutes(app, store, tasks, {
      create: createTask,
      edit: editTask,
      // A cancelled task stays listed, with its comment and photos.
      remove: (tx, id) => editTask(tx, id, { status: 'cancelled' }, { changedAt: +tx.now }),
    });
    actionRoute(app, store, tasks, 'take', takeTask);
  },
});
