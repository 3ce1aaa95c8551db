import { useCallback, type ReactNode } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { FadeIn, FadeOut, useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';
import { Button } from '../../components/core/Button';
import { Typography } from '../../components/core/Typography';
import { StatusView } from '../../components/feedback/StatusView';
import { Screen } from '../../components/layout/Screen';
import { ScrollColumn } from '../../components/layout/ScrollColumn';
import { TabHeader } from '../../components/layout/TabHeader';
import {
  COMMON_TEXTS,
  NOTIFICATION_TEXTS,
  QUEUE_TEXTS,
  TAB_TEXTS,
} from '../../constants/strings';
import type { DownloadJob } from '../../domain/job';
import { useLayoutMetrics } from '../../hooks/useLayoutMetrics';
import { DURATIONS_MS, SPACING } from '../../theme/metrics';
import { QueueRow } from './components/QueueRow';
import { QueueSummary } from './components/QueueSummary';
import { useQueueScreen } from './useQueueScreen';

const LONG_PRESS_MS = 300;
const AUTO_SCROLL_MARGIN = 48;
const ROW_ENTERING = FadeIn.duration(DURATIONS_MS.normal);
const ROW_EXITING = FadeOut.duration(DURATIONS_MS.fast);

export function QueueScreen(): ReactNode {
  const model = useQueueScreen();
  const { jobs, nextJobId, waitReason, toggleAction, confirmCancel, moveJob } =
    model;
  const { tabBarClearance } = useLayoutMetrics();
  const scrollRef = useAnimatedRef<ScrollView>();

  const renderRow = useCallback<SortableGridRenderItem<DownloadJob>>(
    ({ item }) => (
      <QueueRow
        job={item}
        isNext={item.id === nextJobId}
        waitReason={waitReason}
        onCancel={confirmCancel}
        onMove={moveJob}
      />
    ),
    [nextJobId, waitReason, confirmCancel, moveJob],
  );

  return (
    <Screen>
      <ScrollColumn ref={scrollRef}>
        <TabHeader title={TAB_TEXTS.Queue}>
          {toggleAction && (
            <Button
              label={NOTIFICATION_TEXTS[toggleAction]}
              icon={toggleAction === 'pauseAll' ? 'pause' : 'play'}
              tone={toggleAction === 'pauseAll' ? 'neutral' : 'tinted'}
              isSmall
              onPress={model.toggleAll}
            />
          )}
        </TabHeader>
        {jobs.length === 0 ? (
          <StatusView
            icon="download"
            title={QUEUE_TEXTS.emptyTitle}
            body={QUEUE_TEXTS.emptyBody}
            action={{
              label: COMMON_TEXTS.addLink,
              icon: 'plus',
              onPress: model.openAdd,
            }}
          />
        ) : (
          <>
            <QueueSummary jobs={jobs} />
            <Sortable.Grid
              data={jobs}
              renderItem={renderRow}
              rowGap={10}
              sortEnabled={jobs.length > 1}
              scrollableRef={scrollRef}
              autoScrollActivationOffset={[
                AUTO_SCROLL_MARGIN,
                tabBarClearance + AUTO_SCROLL_MARGIN,
              ]}
              dragActivationDelay={LONG_PRESS_MS}
              enableActiveItemSnap={false}
              overDrag="vertical"
              activeItemScale={1.03}
              inactiveItemOpacity={0.6}
              itemEntering={ROW_ENTERING}
              itemExiting={ROW_EXITING}
              onDragStart={model.startDrag}
              onDragEnd={({ indexToKey }) => model.reorderJobs(indexToKey)}
            />
          </>
        )}
        {jobs.length > 1 && (
          <Typography
            variant="caption"
            color="textSecondary"
            isCentered
            style={styles.hint}
          >
            {QUEUE_TEXTS.reorderHint}
          </Typography>
        )}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.lg } });
