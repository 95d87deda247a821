import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { getCompactRowHeight } from '@/components/jokes/CompactJokeRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { SheetPanel } from '@/components/ui/Sheet';
import { getFixedRowProps } from '@/components/ui/fixedRows';
import { ModalLayer } from '@/components/ui/ModalLayer';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SPACING } from '@/lib/design/scales';
import { foldText } from '@/lib/jokes/search';

/** Fewer options than this fit on a screen, so they need no search field. */
const MIN_SEARCHABLE_COUNT = 8;

export interface Option {
  id: string;
  label: string;
  description: string;
}

interface Props {
  title: string;
  searchLabel: string;
  options: Option[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

/** A single choice from a virtualized list. */
export function OptionSheet(props: Props): ReactNode {
  return (
    <ModalLayer onDismiss={props.onClose}>
      <OptionPanel {...props} />
    </ModalLayer>
  );
}

function OptionPanel({
  title,
  searchLabel,
  options,
  selectedId,
  onSelect,
  onClose,
}: Props): ReactNode {
  const [term, setTerm] = useState('');
  const rowHeight = getCompactRowHeight(useWindowLayout().fontScale);
  const foldedTerm = foldText(term.trim());
  const matches = options.filter(({ label, description }) =>
    foldText(`${label}\n${description}`).includes(foldedTerm),
  );

  function renderOption({ id, label, description }: Option): ReactElement {
    const isSelected = id === selectedId;
    return (
      <Pressable
        role="radio"
        aria-label={description ? `${label}, ${description}` : label}
        aria-checked={isSelected}
        onPress={() => {
          onSelect(id);
          onClose();
        }}
        style={({ pressed }) => [styles.cell, { height: rowHeight }, pressed && styles.pressed]}
      >
        <Card style={styles.card}>
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={1}>
              {label}
            </AppText>
            {description !== '' && (
              <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
                {description}
              </AppText>
            )}
          </View>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primary' : 'outline'}
          />
        </Card>
      </Pressable>
    );
  }

  return (
    <SheetPanel title={title} onClose={onClose} hasOwnScrolling>
      {options.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <SearchField label={searchLabel} value={term} onChangeText={setTerm} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={
          <AppText color="onSurfaceVariant" isCentered style={styles.empty}>
            {`Nothing matches '${term}'`}
          </AppText>
        }
        // Sized for all options, so that the sheet does not jump while a search narrows them.
        style={{ height: options.length * rowHeight + SPACING.lg }}
        {...getFixedRowProps(rowHeight, SPACING.lg)}
      />
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.gutter },
  cell: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xs },
  pressed: { opacity: 0.55 },
  card: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  text: { flex: 1 },
  empty: { padding: SPACING.xl },
});
