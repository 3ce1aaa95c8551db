import type { Unsubscribe } from './store';

export interface NotificationText {
  title: string;
  body: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Prompts only while the permission is undetermined. */
  requestPermission(): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  /** A second alert with the same jobId replaces the first. Does nothing without permission. */
  showAlert(jobId: string, text: NotificationText): Promise<void>;
  /** Delivers each tap on an alert once, including the tap that launched the app. */
  subscribeToAlertPress(listener: () => void): Unsubscribe;
}

export type QueueActivity =
  | { mode: 'idle' }
  /** Every unfinished job is paused. */
  | { mode: 'paused'; text: NotificationText }
  /** Jobs wait for a network. The process must stay alive, but the CPU may sleep. */
  | { mode: 'waiting'; text: NotificationText }
  | {
      mode: 'running';
      text: NotificationText;
      progressFraction: number | null;
    };

/** The platform issues 'pauseAll' itself when its background time limit is near. */
export type QueueCommand = 'pauseAll' | 'resumeAll';

export interface BackgroundExecution {
  /** Keeps the process alive for activity, and shows it in Android's progress notification. */
  setActivity(activity: QueueActivity): void;
  subscribeToCommands(listener: (command: QueueCommand) => void): Unsubscribe;
}
