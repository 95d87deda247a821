import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { TabScreen } from '@/components/ui/TabScreen';
import { useData } from '@/contexts/DataContext';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { APP_VERSION } from '@/lib/appVersion';
import { SIZE, SPACING } from '@/lib/design/scales';
import { formatCount } from '@/lib/format/text';

import { ActionRow } from './ActionRow';
import { AppearanceCard } from './AppearanceCard';
import { BackupCard } from './BackupCard';
import { CrashReportsCard } from './CrashReportsCard';
import { ExportCard } from './ExportCard';
import { CardSection, SettingsCard } from './SettingsCard';

/** Room between the caret and the keyboard for the rest of the field and its error message. */
const FIELD_CLEARANCE = 44;

function VenuesCard(): ReactNode {
  const venueCount = useData((data) => data.venues.rows.length);
  return (
    <SettingsCard>
      <ActionRow
        icon="map-marker-outline"
        label="Venues"
        description={venueCount === 0 ? 'None yet' : formatCount(venueCount, 'saved venue')}
        onPress={() => router.navigate('/venues')}
      />
    </SettingsCard>
  );
}

function AboutCard(): ReactNode {
  return (
    <SettingsCard title="About">
      <CardSection>
        <AppText variant="bodyBold">Tightset {APP_VERSION}</AppText>
        <AppText variant="small" color="onSurfaceVariant">
          Your jokes, set lists, shows and recordings are kept on this phone. There is no account,
          and Tightset sends nothing by itself. Deleting the app deletes them too, so keep a backup.
        </AppText>
      </CardSection>
    </SettingsCard>
  );
}

export function SettingsScreen(): ReactNode {
  const { isWide, fontScale } = useWindowLayout();
  // In a narrow window Send is below the address field, and has to clear the keyboard too.
  const sendClearance = isWide ? 0 : SIZE.button + 2 * SPACING.md;
  return (
    <TabScreen title="Settings" summary="Export, backup and appearance">
      <KeyboardAwareScrollView
        bottomOffset={FIELD_CLEARANCE * fontScale + sendClearance}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <ExportCard />
        <BackupCard />
        <VenuesCard />
        <AppearanceCard />
        <CrashReportsCard />
        <AboutCard />
      </KeyboardAwareScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingBottom: SPACING.gutter,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xs,
  },
});
