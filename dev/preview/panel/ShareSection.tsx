import type { ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import { Section } from './Section';

export function ShareSection({
  controls,
}: {
  controls: PreviewControls;
}): ReactElement {
  return (
    <Section title="Share from another app">
      <form
        className="row"
        action={formData => controls.shareText(String(formData.get('text')))}
      >
        <input
          className="grow"
          name="text"
          aria-label="Text to share"
          placeholder="Any text or links"
          autoComplete="off"
          required
        />
        <button className="primary">Share</button>
      </form>
    </Section>
  );
}
