import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DurationSheet } from '@/components/ui/DurationSheet';
import { Icon } from '@/components/ui/Icon';
import { SPACING } from '@/lib/design/scales';
import { formatDuration } from '@/lib/format/duration';
import { formatTargetDifference, getEstimate, isOverTarget } from '@/lib/setLists/estimate';
import { setShowActual, setShowSlot } from '@/lib/shows/repository';
import type { Show, ShowEntry } from '@/lib/shows/schema';

interface TimeCellProps {
  label: string;
  totalSec: number | null;
  /** The cell is marked when `totalSec` exceeds this. */
  limitSec?: number | null;
  onEdit?: () => void;
}

function TimeCell({ label, totalSec, limitSec = null, onEdit }: TimeCellProps): ReactNode {
  const duration = totalSec === null ? null : formatDuration(totalSec);
  const total = { totalSec: totalSec ?? 0, isLowerBound: false };
  const excess = isOverTarget(total, limitSec) ? formatTargetDifference(total, limitSec) : null;
  return (
    <Pressable
      role={onEdit && 'button'}
      aria-label={[label, duration ?? 'not set', excess].filter(Boolean).join(', ')}
      onPress={onEdit}
      style={({ pressed }) => [styles.cell, pressed && onEdit && styles.pressed]}
    >
      <AppText variant="time" color={excess ? 'error' : 'onSurface'}>
        {duration ?? '–'}
      </AppText>
      <View style={styles.label}>
        <AppText variant="small" color="onSurfaceVariant">
          {label}
        </AppText>
        {onEdit && <Icon name="pencil-outline" size={14} />}
      </View>
      {excess !== null && (
        <AppText variant="caption" color="error">
          {excess}
        </AppText>
      )}
    </Pressable>
  );
}

/** The slot, planned and actual time of a show. The slot and the actual time open an editor. */
export function ShowTimes({ show, entries }: { show: Show; entries: ShowEntry[] }): ReactNode {
  const [openSheet, setOpenSheet] = useState<'slot' | 'actual' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const estimate = getEstimate(entries);

  return (
    <>
      <Card style={styles.card}>
        <TimeCell
          label="Slot"
          totalSec={show.slotSec || null}
          onEdit={() => setOpenSheet('slot')}
        />
        <TimeCell
          label={estimate.isLowerBound ? 'Planned, at least' : 'Planned'}
          totalSec={entries.length > 0 ? estimate.totalSec : null}
          limitSec={show.slotSec}
        />
        <TimeCell
          label="Actual"
          totalSec={show.actualSec}
          limitSec={show.slotSec}
          onEdit={() => setOpenSheet('actual')}
        />
      </Card>
      {openSheet === 'slot' && (
        <DurationSheet
          title="Slot length"
          label="Slot"
          hasPresets
          initialSec={show.slotSec}
          writeDuration={(transaction, slotSec) => setShowSlot(transaction, show.id, slotSec)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'actual' && (
        <DurationSheet
          title="Time on stage"
          label="Actual"
          initialSec={show.actualSec}
          writeDuration={(transaction, actualSec) => setShowActual(transaction, show.id, actualSec)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the cells onto more lines instead of breaking a time.
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs },
  cell: {
    alignItems: 'center',
    flexGrow: 1,
    minWidth: '28%',
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
  },
  pressed: { opacity: 0.55 },
  label: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
