import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 20_000;

export function runConcurrently<Result>(
  callCount: number,
  operation: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: callCount }, (_, index) => operation(index)));
}

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (Date.now() > deadlineMs) throw new Error(`condition is false after ${TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
