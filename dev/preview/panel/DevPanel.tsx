import { useSyncExternalStore, type ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { DeviceSection } from './DeviceSection';
import { GallerySection } from './GallerySection';
import { NotificationsSection } from './NotificationsSection';
import { SampleLinksSection } from './SampleLinksSection';
import { ShareSection } from './ShareSection';
import { SystemCallsSection } from './SystemCallsSection';

const DISCONNECT_TEXTS = {
  replaced: 'The app is now running in another tab. Restart it to use it here.',
  serverStopped: 'The dev server has stopped. Run npm run dev again.',
};

export function DevPanel({
  controls,
}: {
  controls: PreviewControls;
}): ReactElement {
  const state = useSyncExternalStore(controls.subscribe, controls.getState);
  return (
    <>
      {state.disconnectReason && (
        <p role="alert" className="warning">
          {DISCONNECT_TEXTS[state.disconnectReason]}
        </p>
      )}
      {!state.hasFfmpeg && (
        <p role="alert" className="warning">
          FFmpeg is not on PATH, so nothing is converted: MP3, M4A and HLS
          downloads are copied byte for byte.
        </p>
      )}
      <div className="columns">
        <div className="column">
          <ShareSection controls={controls} />
          <SampleLinksSection
            controls={controls}
            clipboardText={state.clipboardText}
          />
        </div>
        <div className="column">
          <DeviceSection controls={controls} settings={state.settings} />
          <NotificationsSection
            controls={controls}
            activity={state.queueActivity}
            alerts={state.alerts}
          />
          <GallerySection controls={controls} files={state.galleryFiles} />
          <SystemCallsSection calls={state.systemCalls} />
        </div>
      </div>
    </>
  );
}
