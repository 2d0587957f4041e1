import {noop} from 'es-toolkit';
import {createStore} from 'zustand/vanilla';
import type {FileSystem, SqliteDatabase, StoragePath} from '../../platform';
import type {Migration} from '../database/openMigratedDatabase';
import {createIdListStatements, queryDocuments} from '../database/statements';
import type {JobPatch, JobRequest, PendingJob} from './PendingJob';

/** One database holds every user's jobs, so that moving them to another account is one statement. */
export const JOB_DATABASE_NAME = 'jobs.db';

export const JOB_MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      `CREATE TABLE jobs (
        sequence INTEGER PRIMARY KEY,
        id TEXT NOT NULL UNIQUE,
        user_id TEXT NOT NULL,
        document TEXT NOT NULL
      )`,
    ],
  },
];

export function transferJobs(
  database: SqliteDatabase,
  sourceUserId: string,
  targetUserId: string,
): Promise<void> {
  return database.executeBatch([
    {
      sql: 'UPDATE jobs SET user_id = ? WHERE user_id = ?',
      parameters: [targetUserId, sourceUserId],
    },
  ]);
}

function getPhotoDirectory(jobId: string): StoragePath {
  return `jobs/${jobId}`;
}

/** One user's jobs and their photos. An update is visible at once and durable when its promise resolves. */
export class JobStore {
  /** Oldest first. */
  readonly jobsStore = createStore<readonly PendingJob[]>(() => []);
  private latestDeletion = Promise.resolve();

  constructor(
    private readonly database: SqliteDatabase,
    private readonly fileSystem: FileSystem,
    private readonly userId: string,
  ) {}

  get jobs(): readonly PendingJob[] {
    return this.jobsStore.getState();
  }

  findJob(jobId: string): PendingJob | undefined {
    return this.jobs.find(job => job.id === jobId);
  }

  async loadJobs(): Promise<void> {
    this.publishJobs(
      await queryDocuments(
        this.database,
        'SELECT document FROM jobs WHERE user_id = ? ORDER BY sequence',
        [this.userId],
      ),
    );
  }

  /** Copies the photos into app storage, then records the job. A failure leaves neither. */
  async addJob(
    fields: Omit<PendingJob, 'localImagePaths' | 'mimeTypes'>,
    photos: JobRequest['photos'],
  ): Promise<PendingJob> {
    const job: PendingJob = {
      ...fields,
      // iOS shows a local image only if its name has an extension.
      localImagePaths: photos.map(
        ({mimeType}, index) =>
          `${getPhotoDirectory(fields.id)}/${index}.${mimeType.split('/').pop()}`,
      ),
      mimeTypes: photos.map(photo => photo.mimeType),
    };
    try {
      for (const [index, path] of job.localImagePaths.entries()) {
        await this.fileSystem.copyIntoStorage(photos[index].uri, path);
      }
      await this.database.executeBatch([
        {
          sql: 'INSERT INTO jobs (id, user_id, document) VALUES (?, ?, ?)',
          parameters: [job.id, this.userId, JSON.stringify(job)],
        },
      ]);
    } catch (error) {
      await this.deletePhotos(job.id);
      throw error;
    }
    this.publishJobs([...this.jobs, job]);
    return job;
  }

  async updateJobs(
    isSelected: (job: PendingJob) => boolean,
    patch: JobPatch,
  ): Promise<void> {
    const updatedJobs = new Map(
      this.jobs.filter(isSelected).map(job => [job.id, {...job, ...patch}]),
    );
    if (updatedJobs.size === 0) {
      return;
    }
    const writePromise = this.database.executeBatch(
      [...updatedJobs.values()].map(job => ({
        sql: 'UPDATE jobs SET document = ? WHERE id = ?',
        parameters: [JSON.stringify(job), job.id],
      })),
    );
    this.publishJobs(this.jobs.map(job => updatedJobs.get(job.id) ?? job));
    await writePromise;
  }

  updateJob(jobId: string, patch: JobPatch): Promise<void> {
    return this.updateJobs(job => job.id === jobId, patch);
  }

  async deleteJobs(jobIds: readonly string[]): Promise<void> {
    if (jobIds.length === 0) {
      return;
    }
    this.publishJobs(this.jobs.filter(job => !jobIds.includes(job.id)));
    await this.database.executeBatch(
      createIdListStatements('DELETE FROM jobs WHERE id IN', jobIds),
    );
    await Promise.all(jobIds.map(jobId => this.deletePhotos(jobId)));
  }

  /** Deletions run one at a time, because two concurrent deletions of one directory fail. */
  deletePhotos(jobId: string): Promise<void> {
    this.latestDeletion = this.latestDeletion
      .catch(noop)
      .then(() => this.fileSystem.deletePath(getPhotoDirectory(jobId)));
    return this.latestDeletion;
  }

  private publishJobs(jobs: readonly PendingJob[]): void {
    this.jobsStore.setState(jobs, true);
  }
}
