import { useCallback, type ReactNode } from 'react';
import { StyleSheet, type ListRenderItem } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { SectionHeading } from '../../components/core/SectionHeading';
import { Typography } from '../../components/core/Typography';
import { StatusView } from '../../components/feedback/StatusView';
import { Screen } from '../../components/layout/Screen';
import { useColumnScrollProps } from '../../components/layout/useColumnScrollProps';
import { COMMON_TEXTS, HISTORY_TEXTS } from '../../constants/strings';
import { DURATIONS_MS, SPACING } from '../../theme/metrics';
import { EntrySheet } from './components/EntrySheet';
import { HistoryHeader } from './components/HistoryHeader';
import { HistoryRow } from './components/HistoryRow';
import { formatDay, type HistoryItem } from './groupByDay';
import { useHistoryScreen } from './useHistoryScreen';

const ROW_TRANSITION = LinearTransition.duration(DURATIONS_MS.normal);

export function HistoryScreen(): ReactNode {
  const model = useHistoryScreen();
  const { actions, selectJob } = model;
  const scrollProps = useColumnScrollProps('tabBar');

  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item }) =>
      'day' in item ? (
        <SectionHeading title={formatDay(item.day, new Date())} />
      ) : (
        <HistoryRow job={item} actions={actions} onSelect={selectJob} />
      ),
    [actions, selectJob],
  );

  const emptyView = model.hasHistory ? (
    <StatusView
      icon="search"
      title={HISTORY_TEXTS.noMatchTitle}
      body={HISTORY_TEXTS.noMatchBody}
      action={{ label: HISTORY_TEXTS.showAll, onPress: model.resetSearch }}
    />
  ) : (
    <StatusView
      icon="history"
      title={HISTORY_TEXTS.emptyTitle}
      body={HISTORY_TEXTS.emptyBody}
      action={{
        label: COMMON_TEXTS.addLink,
        icon: 'plus',
        onPress: model.openAdd,
      }}
    />
  );

  return (
    <Screen>
      <Animated.FlatList
        {...scrollProps}
        data={model.items}
        renderItem={renderItem}
        windowSize={5}
        keyboardDismissMode="on-drag"
        itemLayoutAnimation={ROW_TRANSITION}
        ListHeaderComponent={<HistoryHeader model={model} />}
        ListEmptyComponent={emptyView}
        ListFooterComponent={
          model.items.length === 0 ? null : (
            <Typography
              variant="caption"
              color="textSecondary"
              isCentered
              style={styles.hint}
            >
              {HISTORY_TEXTS.gestureHint}
            </Typography>
          )
        }
      />
      {model.selectedJob && (
        <EntrySheet
          job={model.selectedJob}
          actions={actions}
          onClose={() => selectJob(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { marginTop: SPACING.sm } });
