/** Keeps `task` from overlapping itself. Calls that come while it runs share the one run that follows. */
export function oneAtATime(task) {
  let current = Promise.resolve();
  let next = null;
  return () => {
    next ??= current
      .catch(() => {})
      .then(() => {
        current = next;
        next = null;
        return task();
      });
    return next;
  };
}
