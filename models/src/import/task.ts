/** A long computation that yields its progress, from 0 to 1, wherever its caller can pause it. */
export type Task<Result> = Generator<number, Result, void>;

const ITEMS_PER_BATCH = 100;

export function* mapItemsInBatches<Item, Result>(
  items: readonly Item[],
  convertItem: (item: Item) => Result,
): Task<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convertItem(item));
    if (results.length % ITEMS_PER_BATCH === 0) {
      yield results.length / items.length;
    }
  }
  return results;
}

/** Maps the progress of a subtask to the interval from `start` to `end`. */
export function* scaleProgress<Result>(
  task: Task<Result>,
  start: number,
  end: number,
): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}

export function runTaskSync<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
