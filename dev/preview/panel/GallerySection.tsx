import { useEffect, useState, type ReactElement } from 'react';
import { formatBytes } from '../../../src/domain/format';
import type { PreviewControls } from '../controls';
import { GALLERY_ROUTE, type GalleryFile } from '../protocol';
import { Section } from './Section';

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: 'nearest' });
}

function GalleryPlayer({ assetId }: { assetId: string }): ReactElement {
  const MediaElement = /\.(mp3|m4a)$/.test(assetId) ? 'audio' : 'video';
  return (
    <MediaElement
      ref={scrollIntoView}
      src={GALLERY_ROUTE + encodeURIComponent(assetId)}
      controls
      autoPlay
    />
  );
}

interface GallerySectionProps {
  controls: PreviewControls;
  files: GalleryFile[];
}

export function GallerySection({
  controls,
  files,
}: GallerySectionProps): ReactElement {
  const [openAssetId, setOpenAssetId] = useState<string | null>(null);

  // This section is also the system viewer in which the app opens an asset.
  useEffect(
    () =>
      controls.subscribe(({ systemCalls }, previousState) => {
        const newCall = systemCalls[previousState.systemCalls.length];
        if (newCall?.type === 'openAsset') {
          setOpenAssetId(newCall.target);
        }
      }),
    [controls],
  );

  function deleteFile(assetId: string): Promise<void> {
    setOpenAssetId(null);
    return controls.deleteGalleryFile(assetId);
  }

  return (
    <Section title="Gallery">
      {files.map(({ assetId, byteLength }) => (
        <div key={assetId} role="group" aria-label={assetId}>
          <div className="row">
            <div className="grow">
              <p className="truncated" title={assetId}>
                {assetId}
              </p>
              <p className="caption">{formatBytes(byteLength)}</p>
            </div>
            <button
              onClick={() =>
                setOpenAssetId(assetId === openAssetId ? null : assetId)
              }
            >
              {assetId === openAssetId ? 'Close' : 'Play'}
            </button>
            <button onClick={() => deleteFile(assetId)}>Delete</button>
          </div>
          {assetId === openAssetId && <GalleryPlayer assetId={assetId} />}
        </div>
      ))}
      {files.length === 0 && (
        <p className="row caption">Saved files appear here.</p>
      )}
    </Section>
  );
}
