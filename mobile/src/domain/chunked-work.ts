/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

const CHUNK_SIZE = 500;

/** Lets the interface render. Never await it inside a database transaction. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Visits `items` in order, reports progress after each chunk and yields between chunks. */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += CHUNK_SIZE) {
    if (startIndex > 0) await yieldToEventLoop();
    const chunk = items.slice(startIndex, startIndex + CHUNK_SIZE);
    chunk.forEach((item, offset) => visitItem(item, startIndex + offset));
    onProgress?.((startIndex + chunk.length) / items.length);
  }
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
