import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { QUEUE_TEXTS } from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { selectQueueJobs } from '../../domain/jobLists';
import { getWaitReason, type WaitReason } from '../../domain/network';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useFeedback';
import { useServices } from '../../state/appContext';
import { useConnection } from '../../state/deviceState';
import { useQueueJobs } from '../../state/jobsState';
import { useSettings } from '../../state/settingsState';

export interface QueueScreenModel {
  jobs: DownloadJob[];
  nextJobId: string | null;
  waitReason: WaitReason | null;
  /** What the header toggle does, or null when no job can be paused or resumed. */
  toggleAction: 'pauseAll' | 'resumeAll' | null;
  toggleAll(): void;
  confirmCancel(job: DownloadJob): Promise<void>;
  moveJob(jobId: string, indexOffset: number): void;
  startDrag(): void;
  reorderJobs(jobIds: string[]): void;
  openAdd(): void;
}

function getToggleAction(
  jobs: DownloadJob[],
): QueueScreenModel['toggleAction'] {
  if (jobs.some(job => job.state === 'queued' || job.state === 'downloading')) {
    return 'pauseAll';
  }
  return jobs.some(job => job.state === 'paused') ? 'resumeAll' : null;
}

export function useQueueScreen(): QueueScreenModel {
  const { downloadService, haptics } = useServices();
  const requestConfirmation = useConfirmation();
  const openTab = useOpenTab();
  const jobs = useQueueJobs();
  const { wifiOnly } = useSettings();
  const toggleAction = getToggleAction(jobs);

  const confirmCancel = useCallback(
    async (job: DownloadJob) => {
      const isConfirmed = await requestConfirmation({
        title: QUEUE_TEXTS.cancelTitle,
        body: QUEUE_TEXTS.formatCancelBody(job.title),
        confirmLabel: QUEUE_TEXTS.confirmCancel,
        cancelLabel: QUEUE_TEXTS.keep,
        isDestructive: true,
      });
      if (isConfirmed) {
        downloadService.cancelJob(job.id);
      }
    },
    [downloadService, requestConfirmation],
  );

  // The order is read from the store, so that this callback and the memoized rows stay unchanged.
  const moveJob = useCallback(
    (jobId: string, indexOffset: number) => {
      const jobIds = selectQueueJobs(
        downloadService.jobsStore.getState().jobs,
      ).map(job => job.id);
      const toIndex = Math.max(jobIds.indexOf(jobId) + indexOffset, 0);
      const reorderedIds = jobIds.filter(id => id !== jobId);
      reorderedIds.splice(toIndex, 0, jobId);
      downloadService.reorderJobs(reorderedIds);
      AccessibilityInfo.announceForAccessibility(
        QUEUE_TEXTS.formatPosition(
          reorderedIds.indexOf(jobId) + 1,
          jobIds.length,
        ),
      );
    },
    [downloadService],
  );

  return {
    jobs,
    nextJobId: jobs.find(job => job.state === 'queued')?.id ?? null,
    waitReason: getWaitReason(useConnection(), wifiOnly),
    toggleAction,
    toggleAll: () => toggleAction && downloadService[toggleAction](),
    confirmCancel,
    moveJob,
    startDrag: () => haptics.playEffect('tick'),
    reorderJobs: jobIds => downloadService.reorderJobs(jobIds),
    openAdd: () => openTab('Add'),
  };
}
