import { PgBoss } from 'pg-boss';
import { OPERATIONAL_TIME_ZONE } from '../rules/operationalDay.ts';
import { runInContext, type Runtime, type ServiceContext } from '../runtime.ts';

const SCHEDULER_POOL_SIZE = 2;

export interface ScheduledJob {
  name: string;
  /** In Riyadh time. */
  cron: string;
  /** Runs in one transaction, on one instance per occurrence. */
  run: (context: ServiceContext) => Promise<unknown>;
}

export interface Scheduler {
  /** Waits for the running jobs. */
  stop: () => Promise<void>;
}

export async function startScheduler(runtime: Runtime, jobs: ScheduledJob[]): Promise<Scheduler> {
  const { databaseUrl, logger } = runtime;
  const boss = new PgBoss({ connectionString: databaseUrl, max: SCHEDULER_POOL_SIZE });
  boss.on('error', (error) => logger.warn({ err: error }, 'Job scheduler failed'));
  await boss.start();

  for (const { name, cron, run } of jobs) {
    // `stately` allows one queued and one active run, so that an outage leaves no backlog.
    await boss.createQueue(name, { policy: 'stately' });
    await boss.schedule(name, cron, null, { tz: OPERATIONAL_TIME_ZONE });
    // The next occurrence is the retry. pg-boss would store a thrown error, query values included.
    await boss.work(name, async () => {
      await runInContext(runtime, run).catch((error: unknown) =>
        logger.error({ err: error, jobName: name }, 'Scheduled job failed'),
      );
    });
  }
  return { stop: () => boss.stop() };
}
