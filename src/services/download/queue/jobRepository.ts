import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../../domain/interfaces/device';
import type { JobsState } from '../../../domain/interfaces/downloadService';
import type { ReadonlyStore } from '../../../domain/interfaces/store';
import type { DownloadJob } from '../../../domain/job';
import { isRunning, isUnfinished } from '../../../domain/jobStates';
import { ignoreError } from '../promises';
import { parseJob, serializeJob } from './jobRecord';

const KEY_PREFIX = 'job:';

/** Holds the jobs in memory, and writes each change to storage in the background. */
export interface JobRepository {
  readonly jobsStore: ReadonlyStore<JobsState>;
  /**
   * Loads the readable records; a job that was running becomes 'queued'. Resolves with the id
   * of every record, readable or not, or with null when the keys cannot be listed.
   */
  loadJobs(): Promise<Set<string> | null>;
  getJob(jobId: string): DownloadJob | undefined;
  /** By ascending position. */
  listUnfinishedJobs(): DownloadJob[];
  /** Stores job before publishing it, and rejects when that fails. */
  addJob(job: DownloadJob): Promise<void>;
  replaceJobs(jobs: readonly DownloadJob[]): void;
  removeJobs(jobIds: readonly string[]): void;
  /** Resolves with false when a write failed. That write is repeated by the next flush. */
  flushWrites(): Promise<boolean>;
}

export function createJobRepository(storage: KeyValueStorage): JobRepository {
  const jobsStore = createStore<JobsState>(() => ({ jobs: [] }));
  const jobsById = new Map<string, DownloadJob>();
  const dirtyJobIds = new Set<string>();
  let lastFlush = Promise.resolve(true);

  function publishJobs(): void {
    jobsStore.setState({ jobs: Array.from(jobsById.values()) });
  }

  async function writeJob(job: DownloadJob): Promise<void> {
    await storage.setItem(KEY_PREFIX + job.id, serializeJob(job));
  }

  async function writeDirtyJobs(): Promise<boolean> {
    const jobIds = [...dirtyJobIds];
    dirtyJobIds.clear();
    const writes = jobIds
      .flatMap(jobId => jobsById.get(jobId) ?? [])
      .map(writeJob);
    const removedKeys = jobIds
      .filter(jobId => !jobsById.has(jobId))
      .map(jobId => KEY_PREFIX + jobId);
    if (removedKeys.length > 0) {
      writes.push(storage.removeMany(removedKeys));
    }
    const results = await Promise.allSettled(writes);
    const isStored = results.every(({ status }) => status === 'fulfilled');
    if (!isStored) {
      jobIds.forEach(jobId => dirtyJobIds.add(jobId));
    }
    return isStored;
  }

  // Flushes run in sequence, so that an older version of a job never overwrites a newer one.
  function flushWrites(): Promise<boolean> {
    lastFlush = lastFlush.then(writeDirtyJobs);
    return lastFlush;
  }

  function commitChanges(jobIds: readonly string[]): void {
    if (jobIds.length > 0) {
      jobIds.forEach(jobId => dirtyJobIds.add(jobId));
      flushWrites();
      publishJobs();
    }
  }

  async function readRecords(keys: string[]): Promise<void> {
    const recordTexts = await storage.getMany(keys);
    keys.forEach(key => {
      const job = parseJob(recordTexts[key] ?? null);
      if (job && key === KEY_PREFIX + job.id) {
        const wasRunning = isRunning(job.state);
        jobsById.set(job.id, wasRunning ? { ...job, state: 'queued' } : job);
      }
    });
  }

  return {
    jobsStore,
    flushWrites,
    getJob: jobId => jobsById.get(jobId),

    async loadJobs() {
      const allKeys = await storage.getAllKeys().catch(() => null);
      if (!allKeys) {
        return null;
      }
      const keys = allKeys.filter(key => key.startsWith(KEY_PREFIX));
      // One record that the storage cannot read rejects the entire batch.
      await readRecords(keys).catch(() =>
        Promise.all(keys.map(key => readRecords([key]).catch(ignoreError))),
      );
      publishJobs();
      return new Set(keys.map(key => key.slice(KEY_PREFIX.length)));
    },

    listUnfinishedJobs() {
      return jobsStore
        .getState()
        .jobs.filter(job => isUnfinished(job.state))
        .sort((first, second) => first.position - second.position);
    },

    async addJob(job) {
      await writeJob(job);
      jobsById.set(job.id, job);
      publishJobs();
    },

    replaceJobs(jobs) {
      jobs.forEach(job => jobsById.set(job.id, job));
      commitChanges(jobs.map(job => job.id));
    },

    removeJobs(jobIds) {
      jobIds.forEach(jobId => jobsById.delete(jobId));
      commitChanges(jobIds);
    },
  };
}
