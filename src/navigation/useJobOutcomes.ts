import { useEffect } from 'react';
import {
  COMMON_TEXTS,
  getFailureText,
  HISTORY_TEXTS,
  NOTIFICATION_TEXTS,
} from '../constants/strings';
import type { DownloadJob } from '../domain/job';
import { useOpenTab } from '../hooks/useAppNavigation';
import { useAssetActions } from '../hooks/useAssetActions';
import { useShowToast, type ToastRequest } from '../hooks/useFeedback';
import { useServices } from '../state/appContext';

/** Shows a toast when a job finishes, and opens History when its notification is tapped. */
export function useJobOutcomes(): void {
  const { downloadService, mediaStoreWriter, notifier } = useServices();
  const { openAsset, shareAsset } = useAssetActions();
  const showToast = useShowToast();
  const openTab = useOpenTab();

  useEffect(
    () => notifier.subscribeToAlertPress(() => openTab('History')),
    [notifier, openTab],
  );

  useEffect(() => {
    function createToast(job: DownloadJob): ToastRequest {
      if (job.galleryAssetId === null) {
        return {
          message: NOTIFICATION_TEXTS.formatFailedBody(
            job.title,
            getFailureText(job.errorCode).message,
          ),
          action: {
            label: HISTORY_TEXTS.view,
            onPress: () => openTab('Queue'),
          },
        };
      }
      if (mediaStoreWriter.getAssetLocation(job.galleryAssetId) === 'files') {
        return {
          message: COMMON_TEXTS.formatSavedToFiles(job.title),
          action: { label: COMMON_TEXTS.share, onPress: () => shareAsset(job) },
        };
      }
      return {
        message: COMMON_TEXTS.formatSaved(job.title),
        action: { label: COMMON_TEXTS.open, onPress: () => openAsset(job) },
      };
    }
    return downloadService.subscribeToOutcomes(job =>
      showToast(createToast(job)),
    );
  }, [
    downloadService,
    mediaStoreWriter,
    openAsset,
    openTab,
    shareAsset,
    showToast,
  ]);
}
