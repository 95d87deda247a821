import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getCompactRowHeight } from '@/components/jokes/CompactJokeRow';
import { ChipGroup } from '@/components/ui/Chip';
import { DurationSheet } from '@/components/ui/DurationSheet';
import { Screen } from '@/components/ui/Screen';
import { useData } from '@/contexts/DataContext';
import { useJokeDrag } from '@/hooks/useJokeDrag';
import { useNextFrameValue } from '@/hooks/useNextFrameValue';
import { useSetListEntries } from '@/hooks/useSetListEntries';
import { useSetListJokes } from '@/hooks/useSetListJokes';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';
import { formatNumber } from '@/lib/format/text';
import { setTarget } from '@/lib/setLists/repository';
import type { SetList } from '@/lib/setLists/schema';

import { AvailablePane } from './AvailablePane';
import { DragOverlay } from './DragOverlay';
import { EntriesPane } from './EntriesPane';
import { SetListHeader } from './SetListHeader';
import { SetListSummary } from './SetListSummary';

/** In a lower window the smaller pane has room for rows or for the search controls, not both. */
const MIN_TALL_WINDOW_HEIGHT = 760;

/** A set list with fewer jokes opens with Available as the larger pane. */
const SHORT_SET_JOKE_COUNT = 4;

/** About what each pane shows on a phone. Further rows are rendered after the first frame. */
const LARGER_PANE_ROW_COUNT = 6;
const SMALLER_PANE_ROW_COUNT = 3;

/** Returns the styles of the column that holds the set list, and of the Available pane. */
function getPaneStyles(
  isWide: boolean,
  isKeyboardVisible: boolean,
  isAvailableLarger: boolean,
): [ViewStyle, ViewStyle] {
  if (isWide) return [styles.fill, styles.sidePane];
  if (isKeyboardVisible) return [styles.keyboardColumn, styles.fill];
  return [styles.stackedColumn, isAvailableLarger ? styles.largerPane : styles.smallerPane];
}

export function SetListEditor({ setList }: { setList: SetList }): ReactNode {
  const { isWide, fontScale } = useWindowLayout();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const insets = useSafeAreaInsets();
  const allJokes = useData((data) => data.jokes.rows);
  const jokes = useSetListJokes(setList);
  // The total changes at once. The rows of an added joke follow in the next frame.
  const previousJokes = useNextFrameValue(jokes);
  const listedJokes = jokes.length > previousJokes.length ? previousJokes : jokes;
  const actions = useSetListEntries(setList.id);
  const rowHeight = getCompactRowHeight(fontScale);
  const drag = useJokeDrag({ rowHeight, rowCount: jokes.length, onDrop: actions.upsert });
  const [isAvailableLarger, setIsAvailableLarger] = useState(jokes.length < SHORT_SET_JOKE_COUNT);
  const [isEditingTarget, setIsEditingTarget] = useState(false);

  const isSummaryShown = isWide || !isKeyboardVisible;
  const [columnStyle, availableStyle] = getPaneStyles(isWide, isKeyboardVisible, isAvailableLarger);

  return (
    <Screen omitsBottomInset isFullWidth>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        style={[styles.fill, isWide && styles.columns]}
      >
        <View style={columnStyle}>
          <SetListHeader setList={setList} />
          {isSummaryShown && (
            <SetListSummary
              jokes={jokes}
              targetSec={setList.targetSec}
              onEditTarget={() => setIsEditingTarget(true)}
            />
          )}
          {!isWide && !isKeyboardVisible && (
            <View style={styles.toggle}>
              <ChipGroup
                isStretched
                label="Larger pane"
                value={isAvailableLarger}
                onChange={setIsAvailableLarger}
                options={[
                  { value: false, label: `Set list · ${formatNumber(jokes.length)}` },
                  {
                    value: true,
                    label: `Available · ${formatNumber(allJokes.length - jokes.length)}`,
                  },
                ]}
              />
            </View>
          )}
          <EntriesPane
            jokes={listedJokes}
            rowHeight={rowHeight}
            initialRowCount={
              isWide || !isAvailableLarger ? LARGER_PANE_ROW_COUNT : SMALLER_PANE_ROW_COUNT
            }
            actions={actions}
            drag={drag}
            bottomInset={isWide ? insets.bottom : 0}
          />
        </View>
        <AvailablePane
          allJokes={allJokes}
          entryJokes={listedJokes}
          rowHeight={rowHeight}
          initialRowCount={
            isWide || isAvailableLarger ? LARGER_PANE_ROW_COUNT : SMALLER_PANE_ROW_COUNT
          }
          hasControls={isWide || isTallWindow || isAvailableLarger}
          dragHandlers={drag.handlers}
          onAdd={actions.upsert}
          style={availableStyle}
        />
      </KeyboardAvoidingView>
      <DragOverlay previewStore={drag.previewStore} />
      {isEditingTarget && (
        <DurationSheet
          hasPresets
          title="How long is the slot?"
          label="Target"
          initialSec={setList.targetSec}
          onClose={() => setIsEditingTarget(false)}
          writeDuration={(transaction, targetSec) => setTarget(transaction, setList.id, targetSec)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  toggle: { paddingHorizontal: SPACING.gutter },
  // The basis is the height of the header, summary and toggle. The panes share what remains.
  stackedColumn: { flexBasis: 216, flexGrow: 1 },
  keyboardColumn: { height: '35%' },
  largerPane: { flexBasis: 0, flexGrow: 1.7 },
  smallerPane: { flexBasis: 0, flexGrow: 0.55 },
  sidePane: { flex: 1, marginRight: SPACING.sm, marginTop: SPACING.sm },
});
