import {expect, onTestFinished, test, vi} from 'vitest';
import {cutConnectionOnce} from '../../../test/support/cutConnectionOnce';
import {startTestServer} from '../../../test/support/startTestServer';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {enqueueJob} from './Job';
import {JOBS} from './jobList';
import {startJobRunner} from './jobRunner';
import {unlockStaleJobsJob} from './unlockStaleJobs.job';

test('each job has its own name', () => {
  expect(new Set(JOBS.map(job => job.name)).size).toBe(JOBS.length);
});

test("the runner restarts after a connection cut while it records a job's completion, and runs the job once it is unlocked", async () => {
  const {dependencies, pool, close} = await startTestServer();
  await cutConnectionOnce(pool, 'DELETE', 'graphile_worker._private_jobs');
  const stopJobRunner = startJobRunner(dependencies);
  onTestFinished(async () => {
    await stopJobRunner();
    await close();
  });
  const logError = vi.spyOn(dependencies.logger, 'error');
  await enqueueJob(pool, cleanUpImagesJob, {});
  await vi.waitFor(
    () =>
      expect(logError).toHaveBeenCalledWith(
        expect.anything(),
        'Job runner stopped',
      ),
    {timeout: 30_000},
  );

  const countLockedJobs = async () =>
    (
      await pool.query(
        'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL',
      )
    ).rowCount;
  await unlockStaleJobsJob.run(dependencies, {});
  expect(await countLockedJobs()).toBeGreaterThan(0);

  await pool.query(
    "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '6 minutes'",
  );
  await unlockStaleJobsJob.run(dependencies, {});
  const countJobs = async () =>
    (await pool.query('SELECT FROM graphile_worker.jobs')).rowCount;
  await expect.poll(countJobs, {timeout: 30_000}).toBe(0);
});
