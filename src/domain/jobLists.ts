import type { DownloadJob } from './job';

export const HISTORY_FILTERS = ['all', 'video', 'audio', 'failed'] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

/** Returns the unfinished and failed jobs in position order. */
export function selectQueueJobs(jobs: readonly DownloadJob[]): DownloadJob[] {
  return jobs
    .filter(job => job.state !== 'completed')
    .sort((first, second) => first.position - second.position);
}

export function getFinishTime(job: DownloadJob): string {
  return job.completedAt ?? job.createdAt;
}

/** Returns the completed and failed jobs, newest first. */
export function selectHistoryJobs(jobs: readonly DownloadJob[]): DownloadJob[] {
  return jobs
    .filter(job => job.state === 'completed' || job.state === 'failed')
    .sort((first, second) =>
      getFinishTime(first) < getFinishTime(second) ? 1 : -1,
    );
}

function foldText(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

// String.normalize calls into the platform on Hermes: too slow to repeat for each keystroke.
const searchTexts = new WeakMap<DownloadJob, string>();

function getSearchText(job: DownloadJob): string {
  const searchText =
    searchTexts.get(job) ?? foldText(`${job.title} ${job.label}`);
  searchTexts.set(job, searchText);
  return searchText;
}

function matchesFilter(job: DownloadJob, filter: HistoryFilter): boolean {
  if (filter === 'all') {
    return true;
  }
  return job.state === 'failed' ? filter === 'failed' : filter === job.kind;
}

/** Keeps the jobs that pass filter and contain each word of query, ignoring case and accents. */
export function searchJobs(
  jobs: readonly DownloadJob[],
  query: string,
  filter: HistoryFilter,
): DownloadJob[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return jobs.filter(
    job =>
      matchesFilter(job, filter) &&
      words.every(word => getSearchText(job).includes(word)),
  );
}
