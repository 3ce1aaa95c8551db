import { useQuery } from '@tanstack/react-query';
import type { ClipInfo } from '../domain/clip';
import type { DownloadJob } from '../domain/job';
import { useServices } from './appContext';

/** Image would follow redirects unchecked and send cookies, so it is given the bytes instead. */
export function useClipThumbnailUri({ thumbnailUrl }: ClipInfo): string | null {
  const { thumbnailClient } = useServices();
  const { data } = useQuery({
    queryKey: ['thumbnail', thumbnailUrl],
    queryFn: async () => {
      const image =
        thumbnailUrl && (await thumbnailClient.fetchThumbnail(thumbnailUrl));
      return image ? `data:${image.mimeType};base64,${image.base64}` : null;
    },
  });
  return data ?? null;
}

export function useJobThumbnailUri({
  thumbnailPath,
}: DownloadJob): string | null {
  const { fileSystem } = useServices();
  return (
    thumbnailPath &&
    fileSystem.getFileUri(`${fileSystem.rootDirectory}/${thumbnailPath}`)
  );
}
