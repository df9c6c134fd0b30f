import { getResumedStatus } from '#domain/rules/tasks.js';

/** Closes a task's reported issue. A task that the issue interrupted returns to the status that it had. */
export function closeIssue(writes, task) {
  return writes.edit('tasks', task.id, {
    issueOpen: false,
    ...(task.status === 'issue' && { status: getResumedStatus(task) }),
  });
}
