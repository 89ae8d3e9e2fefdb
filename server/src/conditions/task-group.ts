/** Tracks work that outlives its request, so that a shutdown can abort it and wait for it. */
export function createTaskGroup() {
  const runningTasks = new Map<AbortController, Promise<unknown>>();
  let isStopped = false;

  return {
    /**
     * Runs `task` with a signal that aborts after `timeoutMs` or on `stopTasks`.
     * After `stopTasks`, it skips `task` and resolves to undefined.
     */
    async runTask<Result>(
      timeoutMs: number,
      task: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result | undefined> {
      if (isStopped) {
        return undefined;
      }
      const controller = new AbortController();
      const timer = setTimeout(
        () => controller.abort(new Error(`Timed out after ${timeoutMs} ms.`)),
        timeoutMs,
      );
      const result = task(controller.signal).finally(() => {
        clearTimeout(timer);
        runningTasks.delete(controller);
      });
      runningTasks.set(controller, result);
      return result;
    },

    async stopTasks(): Promise<void> {
      isStopped = true;
      for (const controller of runningTasks.keys()) {
        controller.abort(new Error('The server is shutting down.'));
      }
      await Promise.allSettled(runningTasks.values());
    },
  };
}

export type TaskGroup = ReturnType<typeof createTaskGroup>;
