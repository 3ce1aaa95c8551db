import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { HISTORY_TEXTS } from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { getFinishTime } from '../../domain/jobLists';

export type HistoryItem = DownloadJob | { id: string; day: Date };

/** Inserts a heading item before the first job of each local day. jobs are newest first. */
export function groupByDay(jobs: readonly DownloadJob[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  let dayStartTime: string | null = null;
  for (const job of jobs) {
    if (dayStartTime === null || getFinishTime(job) < dayStartTime) {
      const day = startOfDay(getFinishTime(job));
      dayStartTime = day.toISOString();
      items.push({ id: dayStartTime, day });
    }
    items.push(job);
  }
  return items;
}

export function formatDay(day: Date, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, day);
  if (daysAgo === 0 || daysAgo === 1) {
    return daysAgo === 0 ? HISTORY_TEXTS.today : HISTORY_TEXTS.yesterday;
  }
  return day.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: day.getFullYear() === now.getFullYear() ? undefined : 'numeric',
  });
}
