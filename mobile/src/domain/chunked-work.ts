/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Long synchronous work, which yields its completed fraction after each chunk. */
export type ChunkedWork<Result> = Generator<number, Result, void>;

const CHUNK_SIZE = 500;

/** Lets the interface render. Never await it inside a database transaction. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

export function* visitItems<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): ChunkedWork<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    chunk.forEach((item, offset) => visitItem(item, startIndex + offset));
    yield (startIndex + chunk.length) / items.length;
  }
}

/** Reports progress and yields to the event loop after each chunk of `work`. */
export async function runInChunks<Result>(
  work: ChunkedWork<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let step = work.next();
  while (!step.done) {
    onProgress?.(step.value);
    await yieldToEventLoop();
    step = work.next();
  }
  return step.value;
}

export function runToCompletion<Result>(work: ChunkedWork<Result>): Result {
  let step = work.next();
  while (!step.done) step = work.next();
  return step.value;
}

export function forEachInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  return runInChunks(visitItems(items, visitItem), onProgress);
}

export async function mapInChunks<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInChunks(items, (item, index) => results.push(mapItem(item, index)), onProgress);
  return results;
}

/** Maps the progress of one phase onto the interval from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener {
  return (progress) => onProgress?.(start + progress * (end - start));
}

/** The equivalent of `scaleProgress` for work that is nested with `yield*`. */
export function* scaleWork<Result>(
  work: ChunkedWork<Result>,
  start: number,
  end: number,
): ChunkedWork<Result> {
  let step = work.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = work.next();
  }
  return step.value;
}
