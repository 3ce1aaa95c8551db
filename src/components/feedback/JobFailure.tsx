import type { ReactNode } from 'react';
import { COMMON_TEXTS, ERROR_TEXTS } from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { useServices } from '../../state/appContext';
import { Notice } from './Notice';

/** Says why job failed and what to do about it. */
export function JobFailure({ job }: { job: DownloadJob }): ReactNode {
  const { systemLauncher } = useServices();
  const openSettingsAction = {
    label: COMMON_TEXTS.openSettings,
    onPress: () => systemLauncher.openAppSettings(),
  };
  return (
    <Notice
      {...ERROR_TEXTS[job.errorCode ?? 'unknown']}
      action={
        job.errorCode === 'no_gallery_permission'
          ? openSettingsAction
          : undefined
      }
    />
  );
}
