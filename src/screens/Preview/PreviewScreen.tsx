import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { ChipGroup } from '../../components/core/ChipGroup';
import { SectionHeading } from '../../components/core/SectionHeading';
import { DownloadBar } from '../../components/layout/DownloadBar';
import { Screen } from '../../components/layout/Screen';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { StackHeader } from '../../components/layout/StackHeader';
import type { StackParams } from '../../constants/routes';
import {
  COMMON_TEXTS,
  DOWNLOAD_TEXTS,
  PREVIEW_TEXTS,
} from '../../constants/strings';
import { formatBytes } from '../../domain/format';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { SPACING } from '../../theme/metrics';
import { ClipHeader } from './components/ClipHeader';
import { OptionGrid } from './components/OptionGrid';
import { PlayerFrame } from './components/PlayerFrame';
import { RenameSheet } from './components/RenameSheet';
import { TrimSheet } from './components/TrimSheet';
import { usePreviewPlayer } from './usePreviewPlayer';
import { usePreviewScreen } from './usePreviewScreen';

export function PreviewScreen({
  route,
}: NativeStackScreenProps<StackParams, 'Preview'>): ReactNode {
  const { clip } = route.params;
  const model = usePreviewScreen(clip);
  const player = usePreviewPlayer();
  const { isLandscape } = useLayoutMetrics();
  const scrollRef = useRef<ScrollView>(null);
  const estBytes = model.estimateBytes(model.selectedOption);
  const closeSheet = (): void => model.setOpenSheet(null);

  function openTrimSheet(): void {
    scrollRef.current?.scrollTo({ y: 0 });
    model.setOpenSheet('trim');
  }

  return (
    <Screen>
      <StackHeader title={PREVIEW_TEXTS.title} />
      <ScrollColumn ref={scrollRef} bottomEdge="actionBar">
        <View style={isLandscape && styles.panes}>
          <View style={isLandscape && styles.clipPane}>
            <PlayerFrame
              clip={clip}
              player={player}
              isTrimming={model.openSheet === 'trim'}
            />
            <ClipHeader clip={clip} model={model} onTrim={openTrimSheet} />
          </View>
          <View style={isLandscape && styles.optionsPane}>
            <OptionGrid kind="video" clip={clip} model={model} />
            <OptionGrid kind="audio" clip={clip} model={model} />
            {model.audioLanguageId !== null && (
              <>
                <SectionHeading title={PREVIEW_TEXTS.language} />
                <ChipGroup
                  label={PREVIEW_TEXTS.language}
                  choices={clip.audioLanguages.map(({ id, name }) => ({
                    value: id,
                    label: name,
                  }))}
                  selectedValue={model.audioLanguageId}
                  onSelect={model.selectAudioLanguage}
                />
              </>
            )}
          </View>
        </View>
      </ScrollColumn>
      <DownloadBar
        label={COMMON_TEXTS.joinDetails(
          DOWNLOAD_TEXTS.download,
          estBytes !== null && formatBytes(estBytes),
        )}
        rightsState={model.rightsState}
        toggleRights={model.toggleRights}
        onDownload={model.startDownload}
      />
      {model.openSheet === 'rename' && (
        <RenameSheet
          text={model.titleText}
          placeholder={clip.title}
          onChangeText={model.setTitleText}
          onClose={closeSheet}
        />
      )}
      {model.openSheet === 'trim' && model.trimmableDurationSec !== null && (
        <TrimSheet
          durationSec={model.trimmableDurationSec}
          trimRange={model.trimRange}
          estBytes={estBytes}
          onChange={model.setTrimRange}
          onSeek={player.seekTo}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: SPACING.xl },
  clipPane: { width: '50%' },
  optionsPane: { flex: 1, marginTop: -SPACING.lg },
});
