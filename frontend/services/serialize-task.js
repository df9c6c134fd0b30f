/** Returns a function that runs `task` without overlap. Calls made during a run share the one run that follows. */
export function serializeTask(task) {
  let currentRun = Promise.resolve();
  let nextRun = null;
  return () => {
    nextRun ??= currentRun
      .catch(() => {})
      .then(() => {
        currentRun = nextRun;
        nextRun = null;
        return task();
      });
    return nextRun;
  };
}
