import type { FastifyInstance } from 'fastify';
import { Logger, run, type JobHelpers } from 'graphile-worker';
import { createPool } from '../database/pool';
import { processSession } from './process-session';
import {
  enqueueSessionJob,
  getJobKey,
  listPendingJobs,
  SESSION_TASK,
  type SessionJob,
} from './queries';

const CONCURRENCY = 4;
const LOCK_RETRY_DELAY_SEC = 2;

/** Runs session jobs inside the API's process until `server` closes. */
export async function startJobRunner(server: FastifyInstance): Promise<void> {
  const { database, services, log } = server;

  /** The advisory lock keeps two workers off one session. PostgreSQL releases it after a crash. */
  function runSessionJob(job: SessionJob, { withPgClient, abortSignal }: JobHelpers) {
    return withPgClient(async (client) => {
      const lockValues = [getJobKey(job)];
      const { rows } = await client.query(
        'SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "isAcquired"',
        lockValues,
      );
      if (!rows[0].isAcquired) return enqueueSessionJob(database, job, LOCK_RETRY_DELAY_SEC);
      try {
        await processSession({ database, services, log, job, signal: abortSignal });
      } finally {
        await client.query('SELECT pg_advisory_unlock(hashtextextended($1, 0))', lockValues);
      }
    });
  }

  // A separate pool, because the listener and each running job hold a connection.
  const pgPool = createPool(services.databaseUrl, (err) =>
    log.warn({ err }, 'Job runner connection lost'),
  );
  server.addHook('onClose', () => pgPool.end());

  const runner = await run({
    pgPool,
    concurrency: CONCURRENCY,
    taskList: {
      [SESSION_TASK]: (payload, helpers) => runSessionJob(payload as SessionJob, helpers),
    },
    parsedCronItems: [],
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: 0,
    logger: new Logger(
      () => (level, message) => (level === 'error' ? log.warn(message) : log.debug(message)),
    ),
  });
  // The runner stops by itself when another instance upgrades its schema, and cannot stop twice.
  let isRunning = true;
  runner.events.once('stop', () => (isRunning = false));
  server.addHook('preClose', async () => {
    if (isRunning) await runner.stop();
  });

  // graphile-worker keeps the job of a crashed process locked for four hours.
  for (const job of await listPendingJobs(database)) await enqueueSessionJob(database, job);
}
