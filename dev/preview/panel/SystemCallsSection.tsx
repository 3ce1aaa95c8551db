import type { ReactElement } from 'react';
import type { SystemCall } from '../device/deviceStore';
import { Section } from './Section';

const CALL_LABELS: Record<SystemCall['type'], string> = {
  openAsset: 'Viewer',
  shareAsset: 'Share sheet',
  openAppSettings: 'System settings',
  openMailDraft: 'Mail draft',
};

export function SystemCallsSection({
  calls,
}: {
  calls: SystemCall[];
}): ReactElement {
  const rows = calls.map(({ type, target }, index) => (
    <div key={index} className="row">
      <p>{CALL_LABELS[type]}</p>
      <p className="grow caption truncated">{target}</p>
    </div>
  ));
  return (
    <Section title="Opened by the app">
      {rows.reverse()}
      {calls.length === 0 && (
        <p className="row caption">
          The viewer, share sheet, settings and mail appear here.
        </p>
      )}
    </Section>
  );
}
