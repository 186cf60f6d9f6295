/**
 * Wraps `task` so that its runs never overlap. Calls made during a run share one following run,
 * so the returned promise always belongs to a run that starts after the call.
 */
export function serializeTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return () => {
    if (queuedRun === null) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
