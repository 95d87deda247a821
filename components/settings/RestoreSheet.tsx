import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import type { PendingRestore } from '@/hooks/useBackup';
import type { Changes } from '@/lib/backup/changes';
import { RECORD_LABELS, SECTIONS, type Section } from '@/lib/backup/format';
import { SPACING } from '@/lib/design/scales';
import { formatNumber, joinDetails } from '@/lib/format/text';
import { createShowTime, formatLocalDate } from '@/lib/shows/localTime';

const SECTION_ICONS: Record<Section, IconName> = {
  jokes: 'lightbulb-on-outline',
  setLists: 'format-list-numbered',
  venues: 'map-marker-outline',
  shows: 'microphone-variant',
};

function SectionRow({
  section,
  changes,
}: {
  section: Section;
  changes: Changes<unknown>;
}): ReactNode {
  const label = `${RECORD_LABELS[section]}s`;
  const counts = joinDetails(
    changes.added.length > 0 && `${formatNumber(changes.added.length)} to add`,
    changes.updated.length > 0 && `${formatNumber(changes.updated.length)} to update`,
  );
  const summary = counts || 'No changes';
  return (
    <View accessible aria-label={`${label}: ${summary}`} style={styles.row}>
      <Icon name={SECTION_ICONS[section]} />
      <AppText variant="bodyBold">{label}</AppText>
      <AppText
        variant={counts ? 'smallBold' : 'small'}
        color={counts ? 'primary' : 'onSurfaceVariant'}
        style={styles.summary}
      >
        {summary}
      </AppText>
    </View>
  );
}

interface Props extends PendingRestore {
  isRestoring: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows what a restore will add and update, before anything is written. */
export function RestoreSheet({ backup, plan, isRestoring, onConfirm, onCancel }: Props): ReactNode {
  const date = formatLocalDate(createShowTime(new Date(backup.createdAt)));
  return (
    <Sheet
      title="Restore this backup?"
      onClose={onCancel}
      actions={[
        {
          label: isRestoring ? 'Restoring…' : 'Restore backup',
          isBusy: isRestoring,
          onPress: onConfirm,
        },
      ]}
    >
      <AppText color="onSurfaceVariant">
        Made on {date}. Nothing is deleted, and what you edited more recently on this phone stays as
        it is.
      </AppText>
      <Card style={styles.card}>
        {SECTIONS.map((section) => (
          <SectionRow key={section} section={section} changes={plan[section]} />
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.lg },
  row: { alignItems: 'center', columnGap: SPACING.md, flexDirection: 'row', flexWrap: 'wrap' },
  summary: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
