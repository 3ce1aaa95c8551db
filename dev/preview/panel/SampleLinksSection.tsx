import type { ReactElement } from 'react';
import { SAMPLE_LINKS } from '../../samples/sampleLinks';
import type { PreviewControls } from '../controls';
import { Section } from './Section';

interface SampleLinksSectionProps {
  controls: PreviewControls;
  clipboardText: string;
}

export function SampleLinksSection({
  controls,
  clipboardText,
}: SampleLinksSectionProps): ReactElement {
  return (
    <Section title="Sample links">
      <p className="row caption">
        Copy one and tap Paste in the app, or share it.
      </p>
      {Object.values(SAMPLE_LINKS).map(({ label, url }) => (
        <div key={url} className="row" role="group" aria-label={label}>
          <div className="grow">
            <p>{label}</p>
            <p className="caption truncated" title={url}>
              {url}
            </p>
          </div>
          <button
            aria-pressed={url === clipboardText}
            onClick={() => controls.setClipboardText(url)}
          >
            {url === clipboardText ? 'Copied' : 'Copy'}
          </button>
          <button onClick={() => controls.shareText(url)}>Share</button>
        </div>
      ))}
    </Section>
  );
}
