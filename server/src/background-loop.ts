import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';

/** Creates a loop that runs `runCycle` with pauses of `intervalMs`. A failed cycle does not end it. */
export function createBackgroundLoop({
  intervalMs,
  runCycle,
  onError,
}: {
  intervalMs: number;
  runCycle(): Promise<void>;
  onError(error: unknown): void;
}) {
  const stopController = new AbortController();
  const { signal } = stopController;
  let completion: Promise<void> | undefined;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await runCycle().catch(onError);
      await delay(intervalMs, undefined, { signal }).catch(noop);
    }
  }

  return {
    isStopped: () => signal.aborted,
    startLoop(): void {
      completion ??= runLoop();
    },
    /** Resolves when the cycle in progress has ended. */
    async stopLoop(): Promise<void> {
      stopController.abort();
      await completion;
    },
  };
}
