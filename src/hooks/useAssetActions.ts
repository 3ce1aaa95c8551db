import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { COMMON_TEXTS } from '../constants/strings';
import type { DownloadJob } from '../domain/job';
import { useServices } from '../state/appContext';
import { DEVICE_QUERY_KEY } from '../state/deviceState';
import { useShowToast } from './useFeedback';

export interface AssetActions {
  openAsset(job: DownloadJob): void;
  shareAsset(job: DownloadJob): void;
}

export function useAssetActions(): AssetActions {
  const { mediaStoreWriter } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMemo(() => {
    async function runAction(
      action: keyof AssetActions,
      assetId: string | null,
      failureMessage: string,
    ): Promise<void> {
      if (assetId === null) {
        return;
      }
      try {
        await mediaStoreWriter[action](assetId);
      } catch {
        showToast({ message: failureMessage });
        // The usual cause is a deleted file, which History then marks.
        queryClient.invalidateQueries({ queryKey: DEVICE_QUERY_KEY });
      }
    }

    return {
      openAsset: job =>
        runAction('openAsset', job.galleryAssetId, COMMON_TEXTS.openFailed),
      shareAsset: job =>
        runAction('shareAsset', job.galleryAssetId, COMMON_TEXTS.shareFailed),
    };
  }, [mediaStoreWriter, queryClient, showToast]);
}
