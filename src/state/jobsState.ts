import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { DownloadJob, JobProgress } from '../domain/job';
import { selectHistoryJobs, selectQueueJobs } from '../domain/jobLists';
import { useAppContext, useServices } from './appContext';

function useVisibleJobs(
  selectJobs: (jobs: readonly DownloadJob[]) => DownloadJob[],
): DownloadJob[] {
  const { services, sessionStore } = useAppContext();
  const jobs = useStore(
    services.downloadService.jobsStore,
    state => state.jobs,
  );
  const hiddenJobIds = useStore(sessionStore, state => state.hiddenJobIds);
  return useMemo(
    () => selectJobs(jobs).filter(job => !hiddenJobIds.includes(job.id)),
    [selectJobs, jobs, hiddenJobIds],
  );
}

export function useQueueJobs(): DownloadJob[] {
  return useVisibleJobs(selectQueueJobs);
}

export function useHistoryJobs(): DownloadJob[] {
  return useVisibleJobs(selectHistoryJobs);
}

export function useJobProgress(jobId: string): JobProgress | undefined {
  return useStore(
    useServices().downloadService.progressStore,
    state => state[jobId],
  );
}
