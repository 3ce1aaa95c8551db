import type { ReactNode } from 'react';
import { Button } from '../../../components/core/Button';
import { ListRow } from '../../../components/core/ListRow';
import { RowGroup } from '../../../components/core/RowGroup';
import { JobFailure } from '../../../components/feedback/JobFailure';
import { Notice } from '../../../components/feedback/Notice';
import { Sheet } from '../../../components/feedback/Sheet';
import { COMMON_TEXTS, HISTORY_TEXTS } from '../../../constants/strings';
import type { DownloadJob } from '../../../domain/job';
import { useIsAssetMissing } from '../../../state/deviceState';
import type { EntryActions } from '../useEntryActions';

interface EntrySheetProps {
  job: DownloadJob;
  actions: EntryActions;
  onClose(): void;
}

export function EntrySheet({
  job,
  actions,
  onClose,
}: EntrySheetProps): ReactNode {
  const isMissing = useIsAssetMissing(job.galleryAssetId);
  const isFailed = job.state === 'failed';
  const isAvailable = !isFailed && !isMissing;
  return (
    <Sheet title={job.title} onClose={onClose}>
      {closeSheet => {
        // iOS cannot present the viewer or the share sheet while this sheet is being dismissed.
        const bindAction = (name: keyof EntryActions) => (): void =>
          closeSheet(() => actions[name](job));
        return (
          <>
            {isFailed && <JobFailure job={job} />}
            {isFailed && (
              <Button
                label={COMMON_TEXTS.retry}
                icon="retry"
                onPress={bindAction('retryJob')}
              />
            )}
            {isMissing && (
              <Notice
                icon="videoOff"
                message={COMMON_TEXTS.fileRemoved}
                hint={HISTORY_TEXTS.fileRemovedHint}
              />
            )}
            <RowGroup>
              {isAvailable && (
                <ListRow
                  icon="play"
                  label={COMMON_TEXTS.open}
                  onPress={bindAction('openAsset')}
                />
              )}
              {isAvailable && (
                <ListRow
                  icon="share"
                  label={COMMON_TEXTS.share}
                  onPress={bindAction('shareAsset')}
                />
              )}
              <ListRow
                icon="copy"
                label={HISTORY_TEXTS.copyLink}
                onPress={bindAction('copyLink')}
              />
              <ListRow
                icon="trash"
                label={HISTORY_TEXTS.removeEntry}
                isDestructive
                onPress={bindAction('removeEntry')}
              />
            </RowGroup>
          </>
        );
      }}
    </Sheet>
  );
}
