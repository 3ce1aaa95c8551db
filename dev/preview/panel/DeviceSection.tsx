import { useState, type ReactElement } from 'react';
import type { PreviewControls } from '../controls';
import type { DeviceSettings } from '../device/deviceStore';
import { ChoiceRow } from './ChoiceRow';
import { Section } from './Section';

type SettingRow = {
  [Key in keyof DeviceSettings]: {
    key: Key;
    label: string;
    choices: Record<string, DeviceSettings[Key]>;
  };
}[keyof DeviceSettings];

const PERMISSION_CHOICES = { Allow: 'granted', Deny: 'denied' } as const;

const SETTING_ROWS: SettingRow[] = [
  {
    key: 'connection',
    label: 'Network',
    choices: { 'Wi-Fi': 'wifi', Mobile: 'mobile', Offline: 'offline' },
  },
  {
    key: 'serverBytesPerSec',
    label: 'Server speed',
    choices: {
      '50 KB/s': 50_000,
      '250 KB/s': 250_000,
      '5 MB/s': 5_000_000,
      Max: null,
    },
  },
  {
    key: 'freeBytes',
    label: 'Free space',
    choices: { Plenty: null, '50 MB': 50_000_000, None: 0 },
  },
  {
    key: 'galleryAnswer',
    label: 'Gallery permission',
    choices: PERMISSION_CHOICES,
  },
  {
    key: 'notificationAnswer',
    label: 'Notification permission',
    choices: PERMISSION_CHOICES,
  },
  {
    key: 'hasMailApp',
    label: 'Mail app',
    choices: { Installed: true, Missing: false },
  },
];

/** An iframe takes its prefers-color-scheme from the color-scheme of the page that embeds it. */
function AppearanceRow(): ReactElement {
  const { style } = document.documentElement;
  const [colorScheme, setColorScheme] = useState(style.colorScheme);

  function applyColorScheme(nextColorScheme: string): void {
    style.colorScheme = nextColorScheme;
    setColorScheme(nextColorScheme);
  }

  return (
    <ChoiceRow
      label="Appearance"
      choices={{ Auto: '', Light: 'light', Dark: 'dark' }}
      value={colorScheme}
      onChange={applyColorScheme}
    />
  );
}

interface DeviceSectionProps {
  controls: PreviewControls;
  settings: DeviceSettings;
}

export function DeviceSection({
  controls,
  settings,
}: DeviceSectionProps): ReactElement {
  return (
    <Section title="Phone">
      {SETTING_ROWS.map(({ key, label, choices }) => (
        <ChoiceRow<unknown>
          key={key}
          label={label}
          choices={choices}
          value={settings[key]}
          onChange={value => controls.updateSettings({ [key]: value })}
        />
      ))}
      <AppearanceRow />
    </Section>
  );
}
