import type { ReactNode } from 'react';
import { COMMON_TEXTS, getFailureText } from '../../constants/strings';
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
      {...getFailureText(job.errorCode)}
      action={
        job.errorCode === 'no_gallery_permission'
          ? openSettingsAction
          : undefined
      }
    />
  );
}
