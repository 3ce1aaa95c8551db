import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipGroup } from '../../../components/core/ChipGroup';
import { IconButton } from '../../../components/core/IconButton';
import { TextField } from '../../../components/core/TextField';
import { TabHeader } from '../../../components/layout/TabHeader';
import { HISTORY_TEXTS, TAB_TEXTS } from '../../../constants/strings';
import { HISTORY_FILTERS } from '../../../domain/jobLists';
import { SPACING } from '../../../theme/metrics';
import type { HistoryScreenModel } from '../useHistoryScreen';

const FILTER_CHOICES = HISTORY_FILTERS.map(value => ({
  value,
  label: HISTORY_TEXTS.filters[value],
}));

export function HistoryHeader({
  model,
}: {
  model: HistoryScreenModel;
}): ReactNode {
  if (!model.hasHistory) {
    return <TabHeader title={TAB_TEXTS.History} />;
  }
  return (
    <>
      <TabHeader title={TAB_TEXTS.History}>
        <IconButton
          icon="trash"
          label={HISTORY_TEXTS.clear}
          tone="neutral"
          onPress={model.confirmClear}
        />
      </TabHeader>
      <TextField
        accessibilityLabel={HISTORY_TEXTS.search}
        placeholder={HISTORY_TEXTS.search}
        icon="search"
        value={model.query}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={model.setQuery}
        style={styles.search}
      >
        {model.query !== '' && (
          <IconButton
            icon="close"
            label={HISTORY_TEXTS.clearSearch}
            onPress={() => model.setQuery('')}
          />
        )}
      </TextField>
      <ChipGroup
        label={HISTORY_TEXTS.filter}
        choices={FILTER_CHOICES}
        selectedValue={model.filter}
        onSelect={model.setFilter}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginTop: SPACING.md, marginBottom: 6 },
});
