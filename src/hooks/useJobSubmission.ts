import { useRef, useState } from 'react';
import { COMMON_TEXTS, DOWNLOAD_TEXTS } from '../constants/strings';
import type { JobRequest } from '../domain/job';
import { getOptionLabel } from '../domain/options';
import { useAppContext } from '../state/appContext';
import { useSettings } from '../state/settingsState';
import { useOpenTab } from './useAppNavigation';
import { useConfirmation, useShowToast } from './useFeedback';
import { useUpdateSettings } from './useUpdateSettings';

export type RightsState = 'acknowledged' | 'unticked' | 'prompted' | 'ticked';

export interface JobSubmission {
  rightsState: RightsState;
  toggleRights(): void;
  /** Applies the rights and duplicate rules, queues requests and opens Queue. */
  submitRequests(requests: JobRequest[]): Promise<void>;
}

export function useJobSubmission(): JobSubmission {
  const { services, sessionStore } = useAppContext();
  const { downloadService, haptics } = services;
  const { rightsAcknowledged } = useSettings();
  const updateSettings = useUpdateSettings();
  const requestConfirmation = useConfirmation();
  const showToast = useShowToast();
  const openTab = useOpenTab();
  const [rightsState, setRightsState] = useState<RightsState>(
    rightsAcknowledged ? 'acknowledged' : 'unticked',
  );
  const isSubmitting = useRef(false);

  /** Returns requests, without the duplicates unless the user confirms them. */
  async function confirmDuplicates(
    requests: JobRequest[],
  ): Promise<JobRequest[]> {
    const duplicates = requests.filter(request =>
      downloadService.findDuplicate(request),
    );
    const [firstDuplicate] = duplicates;
    if (!firstDuplicate) {
      return requests;
    }
    const isConfirmed = await requestConfirmation({
      title: DOWNLOAD_TEXTS.duplicateTitle,
      body:
        duplicates.length === 1
          ? DOWNLOAD_TEXTS.formatDuplicateBody(
              firstDuplicate.title,
              getOptionLabel(firstDuplicate.option),
            )
          : DOWNLOAD_TEXTS.formatDuplicateCountBody(duplicates.length),
      confirmLabel: DOWNLOAD_TEXTS.saveAgain,
      cancelLabel:
        duplicates.length === requests.length
          ? COMMON_TEXTS.cancel
          : DOWNLOAD_TEXTS.skip,
    });
    if (isConfirmed === null) {
      return [];
    }
    return isConfirmed
      ? requests
      : requests.filter(request => !duplicates.includes(request));
  }

  async function enqueueRequests(requests: JobRequest[]): Promise<void> {
    if (requests.length === 0) {
      return;
    }
    for (const request of requests) {
      await downloadService.enqueueJob(request);
    }
    haptics.playEffect('success');
    sessionStore.setState({ linkText: '' });
    openTab('Queue');
  }

  async function submitRequests(requests: JobRequest[]): Promise<void> {
    if (rightsState === 'unticked' || rightsState === 'prompted') {
      haptics.playEffect('warning');
      setRightsState('prompted');
      return;
    }
    if (isSubmitting.current) {
      return;
    }
    isSubmitting.current = true;
    if (!rightsAcknowledged) {
      updateSettings({ rightsAcknowledged: true });
    }
    try {
      await enqueueRequests(await confirmDuplicates(requests));
    } catch {
      showToast({ message: DOWNLOAD_TEXTS.enqueueFailed });
    } finally {
      isSubmitting.current = false;
    }
  }

  return {
    rightsState,
    toggleRights: () =>
      setRightsState(rightsState === 'ticked' ? 'unticked' : 'ticked'),
    submitRequests,
  };
}
