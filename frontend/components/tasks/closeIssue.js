/** Closes a task's reported issue. A task that the issue interrupted returns to the status that it had. */
export function closeIssue(writes, task) {
  const resumedStatus = task.startedAt ? 'in_progress' : 'todo';
  return writes.edit('tasks', task.id, {
    issueOpen: false,
    ...(task.status === 'issue' && { status: resumedStatus }),
  });
}
