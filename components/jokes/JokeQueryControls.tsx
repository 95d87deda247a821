import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import type { JokeQueryState } from '@/hooks/useJokeQuery';
import { SPACING } from '@/lib/design/scales';
import { STATUS_LABELS } from '@/lib/jokes/labels';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'solid', label: STATUS_LABELS.solid },
  { value: 'working', label: STATUS_LABELS.working },
] as const;

interface Props {
  state: JokeQueryState;
  chipFill?: 'surface';
}

/** The search field and the status filter, on one line where they fit. */
export const JokeQueryControls = memo(function JokeQueryControls({
  state,
  chipFill,
}: Props): ReactNode {
  return (
    <View style={styles.controls}>
      <SearchField
        label="Search bits"
        value={state.text}
        onChangeText={state.setText}
        frameStyle={styles.search}
      />
      <ChipGroup
        label="Filter"
        options={FILTER_OPTIONS}
        value={state.query.status}
        onChange={state.setStatus}
        fill={chipFill}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.gutter,
    rowGap: SPACING.xs,
  },
  search: { flexBasis: 200, flexGrow: 1 },
});
