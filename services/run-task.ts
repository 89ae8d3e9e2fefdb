import type { Task } from '@sumbi/models/import';
import { delay } from 'es-toolkit';

/** How long a task can occupy the JavaScript thread before it yields to input and rendering. */
const TIME_SLICE_MS = 50;

/** Runs `task` without blocking the screen. Rejects with an `AbortError` once `signal` aborts. */
export async function runTask<Result>(
  task: Task<Result>,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  await delay(0, { signal });
  let sliceStartMs = Date.now();
  let step = task.next();
  while (!step.done) {
    if (Date.now() - sliceStartMs >= TIME_SLICE_MS) {
      onProgress(step.value);
      await delay(0, { signal });
      sliceStartMs = Date.now();
    }
    step = task.next();
  }
  return step.value;
}
