import { useMemo } from 'react';
import { HISTORY_TEXTS } from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { useOpenTab } from '../../hooks/useAppNavigation';
import {
  useAssetActions,
  type AssetActions,
} from '../../hooks/useAssetActions';
import { useShowToast } from '../../hooks/useFeedback';
import { useAppContext } from '../../state/appContext';

export interface EntryActions extends AssetActions {
  retryJob(job: DownloadJob): void;
  copyLink(job: DownloadJob): void;
  /** Hides the entry at once, and removes it only when its Undo toast expires. */
  removeEntry(job: DownloadJob): void;
}

export function useEntryActions(): EntryActions {
  const { services, sessionStore } = useAppContext();
  const { downloadService, clipboard } = services;
  const assetActions = useAssetActions();
  const showToast = useShowToast();
  const openTab = useOpenTab();

  return useMemo(() => {
    function setHidden(jobId: string, isHidden: boolean): void {
      const otherIds = sessionStore
        .getState()
        .hiddenJobIds.filter(id => id !== jobId);
      sessionStore.setState({
        hiddenJobIds: isHidden ? [...otherIds, jobId] : otherIds,
      });
    }

    return {
      ...assetActions,
      retryJob(job) {
        downloadService.retryJob(job.id);
        showToast({
          message: HISTORY_TEXTS.retrying,
          action: {
            label: HISTORY_TEXTS.view,
            onPress: () => openTab('Queue'),
          },
        });
      },
      copyLink(job) {
        clipboard.writeText(job.sourceUrl);
        showToast({ message: HISTORY_TEXTS.linkCopied });
      },
      removeEntry(job) {
        setHidden(job.id, true);
        showToast({
          message: HISTORY_TEXTS.removed,
          action: {
            label: HISTORY_TEXTS.undo,
            onPress: () => setHidden(job.id, false),
          },
          onExpire: () => {
            downloadService.removeFromHistory([job.id]);
            setHidden(job.id, false);
          },
        });
      },
    };
  }, [
    assetActions,
    clipboard,
    downloadService,
    openTab,
    sessionStore,
    showToast,
  ]);
}
