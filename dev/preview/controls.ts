import type { QueueCommand } from '../../src/domain/interfaces/notifications';
import type { Unsubscribe } from '../../src/domain/interfaces/store';
import type { DeviceSettings, DeviceState } from './device/deviceStore';

/** What a person does to the phone outside the app. Arguments and results are plain data. */
export interface DeviceCommands {
  getState(): DeviceState;
  updateSettings(changes: Partial<DeviceSettings>): Promise<void>;
  setClipboardText(text: string): void;
  shareText(text: string): void;
  /** Dismisses the alert of jobId and delivers its tap to the app. */
  pressAlert(jobId: string): void;
  sendQueueCommand(command: QueueCommand): void;
  deleteGalleryFile(assetId: string): Promise<void>;
}

export interface PreviewControls extends DeviceCommands {
  subscribe(
    listener: (state: DeviceState, previousState: DeviceState) => void,
  ): Unsubscribe;
}

/** The app page dispatches this event on its iframe element once previewControls is set. */
export const CONTROLS_READY_EVENT = 'previewcontrolsready';

declare global {
  interface Window {
    previewControls?: PreviewControls;
  }
}

export function exposeControls(controls: PreviewControls): void {
  window.previewControls = controls;
  window.frameElement?.dispatchEvent(new Event(CONTROLS_READY_EVENT));
}
