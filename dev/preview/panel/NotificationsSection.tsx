import type { ReactElement } from 'react';
import { NOTIFICATION_TEXTS } from '../../../src/constants/strings';
import type { QueueActivity } from '../../../src/domain/interfaces/notifications';
import type { PreviewControls } from '../controls';
import type { ReceivedAlert } from '../device/deviceStore';
import { Section } from './Section';

interface ProgressNotificationProps {
  controls: PreviewControls;
  activity: Exclude<QueueActivity, { mode: 'idle' }>;
}

function ProgressNotification({
  controls,
  activity,
}: ProgressNotificationProps): ReactElement {
  const command = activity.mode === 'paused' ? 'resumeAll' : 'pauseAll';
  return (
    <div className="row">
      <div className="grow">
        <p>{activity.text.title}</p>
        <p className="caption truncated">{activity.text.body}</p>
        {activity.mode === 'running' && (
          <progress value={activity.progressFraction ?? undefined} />
        )}
      </div>
      <button onClick={() => controls.sendQueueCommand(command)}>
        {NOTIFICATION_TEXTS[command]}
      </button>
    </div>
  );
}

interface NotificationsSectionProps {
  controls: PreviewControls;
  activity: QueueActivity;
  alerts: ReceivedAlert[];
}

export function NotificationsSection({
  controls,
  activity,
  alerts,
}: NotificationsSectionProps): ReactElement {
  return (
    <Section title="Notifications">
      {activity.mode !== 'idle' && (
        <ProgressNotification controls={controls} activity={activity} />
      )}
      {alerts.map(({ jobId, title, body }) => (
        <div key={jobId} className="row">
          <div className="grow">
            <p>{title}</p>
            <p className="caption truncated" title={body}>
              {body}
            </p>
          </div>
          <button onClick={() => controls.pressAlert(jobId)}>Tap</button>
        </div>
      ))}
      {activity.mode === 'idle' && alerts.length === 0 && (
        <p className="row caption">Download progress and alerts appear here.</p>
      )}
    </Section>
  );
}
