import { useEffect, useRef, useState, type ReactElement } from 'react';
import { CONTROLS_READY_EVENT, type PreviewControls } from '../controls';
import { APP_PAGE_PATH } from '../protocol';
import { DevPanel } from './DevPanel';

/** The app has its own page, so that its window size, modals and sheets are those of the phone. */
export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [controls, setControls] = useState<PreviewControls>();

  useEffect(() => {
    const frame = frameRef.current!;
    const readControls = (): void =>
      setControls(frame.contentWindow?.previewControls);
    frame.addEventListener(CONTROLS_READY_EVENT, readControls);
    return () => frame.removeEventListener(CONTROLS_READY_EVENT, readControls);
  }, []);

  function restartApp(): void {
    setControls(undefined);
    frameRef.current?.contentWindow?.location.reload();
  }

  return (
    <main className="page">
      <div className="phone">
        <iframe
          ref={frameRef}
          src={APP_PAGE_PATH}
          title="Amberclip"
          allow="autoplay; fullscreen"
        />
      </div>
      <aside className="panel" aria-label="Dev panel">
        <header className="row">
          <div className="grow">
            <h1>Dev panel</h1>
            <p className="caption">Stands in for the rest of the phone.</p>
          </div>
          <button onClick={restartApp}>Restart app</button>
        </header>
        {controls ? (
          <DevPanel controls={controls} />
        ) : (
          <p className="caption">Starting the app…</p>
        )}
      </aside>
    </main>
  );
}
