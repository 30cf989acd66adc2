import { MINUTE_MS } from './clock';
import type { ApiServer } from './http/api-server';
import { forwardDueFeedback } from './modules/feedback/service';
import { purgeExpiredTombstones } from './modules/sync/tombstones';
import type { ServerContext } from './server-context';

const JOB_INTERVAL_MS = 5 * MINUTE_MS;

export async function purgeExpiredData(context: ServerContext): Promise<void> {
  const { tokens, challenges, counters } = context.repositories;
  const now = context.clock.now();
  await tokens.deleteExpiredTokens(now);
  await challenges.deleteExpiredChallenges(now);
  await counters.deleteExpiredCounters(now);
  await purgeExpiredTombstones(context);
}

/** Runs the jobs at start and then at an interval. Several instances can run them at once. */
export function schedulePeriodicJobs(server: ApiServer, context: ServerContext): void {
  let timer: ReturnType<typeof setInterval> | undefined;
  let latestRun: Promise<void> | undefined;

  async function runJobs(): Promise<void> {
    for (const runJob of [purgeExpiredData, forwardDueFeedback]) {
      await runJob(context).catch((error: unknown) => {
        server.log.error({ err: error, job: runJob.name }, 'Periodic job failed');
      });
    }
  }

  function startRun(): void {
    latestRun = runJobs();
  }

  server.addHook('onListen', async () => {
    startRun();
    timer = setInterval(startRun, JOB_INTERVAL_MS);
  });
  server.addHook('preClose', async () => {
    clearInterval(timer);
    await latestRun;
  });
}
