import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisclosureRow } from '../../components/core/DisclosureRow';
import { ListRow } from '../../components/core/ListRow';
import { RowGroup } from '../../components/core/RowGroup';
import { SectionHeading } from '../../components/core/SectionHeading';
import { SegmentedControl } from '../../components/core/SegmentedControl';
import { Notice } from '../../components/feedback/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { TabHeader } from '../../components/layout/TabHeader';
import {
  COMMON_TEXTS,
  SETTINGS_TEXTS,
  TAB_TEXTS,
} from '../../constants/strings';
import { CONTAINER_NAMES, getQualityLabel } from '../../domain/options';
import { SPACING } from '../../theme/metrics';
import { ChoiceSheet } from './components/ChoiceSheet';
import { SwitchRow } from './components/SwitchRow';
import {
  AUDIO_CHOICES,
  PARALLEL_CHOICES,
  THEME_CHOICES,
  VIDEO_CHOICES,
} from './settingChoices';
import { useSettingsScreen } from './useSettingsScreen';

export function SettingsScreen(): ReactNode {
  const model = useSettingsScreen();
  const { settings, updateSettings, setOpenSheet } = model;
  return (
    <Screen>
      <ScrollColumn>
        <TabHeader title={TAB_TEXTS.Settings} />
        <SectionHeading title={SETTINGS_TEXTS.appearance} />
        <SegmentedControl
          label={SETTINGS_TEXTS.theme}
          choices={THEME_CHOICES}
          selectedValue={settings.theme}
          onSelect={theme => updateSettings({ theme })}
        />

        <SectionHeading title={SETTINGS_TEXTS.defaults} />
        <RowGroup>
          <DisclosureRow
            icon="film"
            label={SETTINGS_TEXTS.videoQuality}
            value={getQualityLabel(settings.defaultVideo)}
            onPress={() => setOpenSheet('video')}
          />
          <DisclosureRow
            icon="music"
            label={SETTINGS_TEXTS.audioFormat}
            value={CONTAINER_NAMES[settings.defaultAudio]}
            onPress={() => setOpenSheet('audio')}
          />
        </RowGroup>

        <SectionHeading title={SETTINGS_TEXTS.downloads} />
        <View style={styles.groups}>
          <RowGroup>
            <SwitchRow
              icon="wifi"
              label={SETTINGS_TEXTS.wifiOnly}
              isOn={settings.wifiOnly}
              onChange={wifiOnly => updateSettings({ wifiOnly })}
            />
            <ListRow icon="layers" label={SETTINGS_TEXTS.parallel}>
              <SegmentedControl
                label={SETTINGS_TEXTS.parallel}
                choices={PARALLEL_CHOICES}
                selectedValue={settings.maxParallel}
                onSelect={maxParallel => updateSettings({ maxParallel })}
              />
            </ListRow>
            <SwitchRow
              icon="bell"
              label={SETTINGS_TEXTS.notifications}
              isOn={settings.notify}
              onChange={model.setNotify}
            />
          </RowGroup>
          {model.areNotificationsBlocked && (
            <Notice
              icon="bellOff"
              message={SETTINGS_TEXTS.notificationsDenied}
              hint={SETTINGS_TEXTS.notificationsDeniedHint}
              action={{
                label: COMMON_TEXTS.openSettings,
                onPress: model.openSystemSettings,
              }}
            />
          )}
          <RowGroup>
            <DisclosureRow
              icon="info"
              label={SETTINGS_TEXTS.about}
              onPress={model.openAbout}
            />
          </RowGroup>
        </View>
      </ScrollColumn>
      {model.openSheet === 'video' && (
        <ChoiceSheet
          label={SETTINGS_TEXTS.videoQuality}
          hint={SETTINGS_TEXTS.videoQualityHint}
          choices={VIDEO_CHOICES}
          selectedValue={settings.defaultVideo}
          onSelect={defaultVideo => updateSettings({ defaultVideo })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {model.openSheet === 'audio' && (
        <ChoiceSheet
          label={SETTINGS_TEXTS.audioFormat}
          hint={SETTINGS_TEXTS.audioFormatHint}
          choices={AUDIO_CHOICES}
          selectedValue={settings.defaultAudio}
          onSelect={defaultAudio => updateSettings({ defaultAudio })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { gap: SPACING.xl } });
