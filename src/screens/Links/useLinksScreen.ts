import { useQueries } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { JobRequest } from '../../domain/job';
import { selectDefaultOption } from '../../domain/options';
import {
  useJobSubmission,
  type JobSubmission,
} from '../../hooks/useJobSubmission';
import { useServices } from '../../state/appContext';
import { useSettings } from '../../state/settingsState';

const CONCURRENT_LOOKUP_COUNT = 4;

/** While the lookup runs, both request and errorCode are null. */
export interface LinkResult {
  link: string;
  request: JobRequest | null;
  errorCode: ErrorCode | null;
  retryLookup(): void;
}

export interface LinksScreenModel extends Pick<
  JobSubmission,
  'rightsState' | 'toggleRights'
> {
  results: LinkResult[];
  readyCount: number;
  isLookingUp: boolean;
  startDownloads(): void;
}

export function useLinksScreen(links: string[]): LinksScreenModel {
  const { lookupClient } = useServices();
  const settings = useSettings();
  const { rightsState, toggleRights, submitRequests } = useJobSubmission();
  const [limitConcurrency] = useState(() => pLimit(CONCURRENT_LOOKUP_COUNT));
  const queries = useQueries({
    queries: links.map(link => ({
      queryKey: ['lookup', link],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        limitConcurrency(() => lookupClient.lookup(link, { signal })),
    })),
  });

  const results = queries.map(
    ({ data: clip, error, isFetching, refetch }, index) => ({
      link: links[index] ?? '',
      request: clip
        ? {
            clip,
            option: selectDefaultOption(clip.options, settings),
            title: clip.title,
            trimRange: null,
            audioLanguageId: null,
          }
        : null,
      errorCode: error && !isFetching ? getErrorCode(error) : null,
      retryLookup: refetch,
    }),
  );
  const requests = results.flatMap(result => result.request ?? []);

  return {
    rightsState,
    toggleRights,
    results,
    readyCount: requests.length,
    isLookingUp: queries.some(query => query.isFetching),
    startDownloads: () => submitRequests(requests),
  };
}
