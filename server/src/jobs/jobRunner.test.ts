import {expect, onTestFinished, test, vi} from 'vitest';
import {cutConnectionOnce} from '../../../test/support/cutConnectionOnce';
import {startTestServer} from '../../../test/support/startTestServer';
import {cleanUpImagesJob} from '../images/cleanUpImages.job';
import {enqueueJob} from './Job';
import {JOBS} from './jobList';
import {startJobRunner} from './jobRunner';

test('each job has its own name', () => {
  expect(new Set(JOBS.map(job => job.name)).size).toBe(JOBS.length);
});

test("the runner restarts after a connection cut while it records a job's completion", async () => {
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

  await enqueueJob(pool, cleanUpImagesJob, {});
  const countLaterJobs = async () =>
    (await pool.query('SELECT FROM graphile_worker.jobs WHERE id > 1'))
      .rowCount;
  await expect.poll(countLaterJobs, {timeout: 30_000}).toBe(0);
});
