import { useDeferredValue, useMemo, useState } from 'react';
import { COMMON_TEXTS, HISTORY_TEXTS } from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { searchJobs, type HistoryFilter } from '../../domain/jobLists';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useDeviceRefreshOnFocus } from '../../hooks/useDeviceRefreshOnFocus';
import { useConfirmation } from '../../hooks/useFeedback';
import { useServices } from '../../state/appContext';
import { useHistoryJobs } from '../../state/jobsState';
import { groupByDay, type HistoryItem } from './groupByDay';
import { useEntryActions, type EntryActions } from './useEntryActions';

export interface HistoryScreenModel {
  hasHistory: boolean;
  items: HistoryItem[];
  query: string;
  filter: HistoryFilter;
  /** The job whose sheet is open. */
  selectedJob: DownloadJob | null;
  actions: EntryActions;
  setQuery(query: string): void;
  setFilter(filter: HistoryFilter): void;
  resetSearch(): void;
  selectJob(job: DownloadJob | null): void;
  confirmClear(): Promise<void>;
  openAdd(): void;
}

export function useHistoryScreen(): HistoryScreenModel {
  const { downloadService } = useServices();
  const requestConfirmation = useConfirmation();
  const openTab = useOpenTab();
  const jobs = useHistoryJobs();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<HistoryFilter>('all');
  const [selectedJob, selectJob] = useState<DownloadJob | null>(null);
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(
    () => groupByDay(searchJobs(jobs, deferredQuery, filter)),
    [jobs, deferredQuery, filter],
  );
  useDeviceRefreshOnFocus();

  function resetSearch(): void {
    setQuery('');
    setFilter('all');
  }

  async function confirmClear(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: HISTORY_TEXTS.clearTitle,
      body: HISTORY_TEXTS.clearBody,
      confirmLabel: HISTORY_TEXTS.confirmClear,
      cancelLabel: COMMON_TEXTS.cancel,
      isDestructive: true,
    });
    if (isConfirmed) {
      downloadService.removeFromHistory(jobs.map(job => job.id));
      resetSearch();
    }
  }

  return {
    hasHistory: jobs.length > 0,
    items,
    query,
    filter,
    selectedJob,
    actions: useEntryActions(),
    setQuery,
    setFilter,
    resetSearch,
    selectJob,
    confirmClear,
    openAdd: () => openTab('Add'),
  };
}
