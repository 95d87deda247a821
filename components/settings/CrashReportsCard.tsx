import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useCrashReports } from '@/hooks/useCrashReports';
import { useMail } from '@/hooks/useMail';
import { createCrashLogMessage } from '@/lib/crashReports/crashLog';
import { formatCount } from '@/lib/format/text';

import { ActionRow } from './ActionRow';
import { NoMailSheet } from './NoMailSheet';
import { SettingsCard } from './SettingsCard';

function describeOptIn(isEnabled: boolean, reportCount: number): string {
  if (!isEnabled) return 'Nothing is logged';
  return reportCount === 0 ? 'No crashes so far' : 'Turning this off erases the log';
}

export function CrashReportsCard(): ReactNode {
  const { isEnabled, reports, setEnabled } = useCrashReports();
  const { isComposing, composeMail, fallback } = useMail();
  return (
    <SettingsCard
      title="Crash reports"
      description="A log of errors, with none of your material in it. It stays on this phone unless you e-mail it."
    >
      <SwitchRow
        icon="bug-outline"
        label="Keep crash reports"
        description={describeOptIn(isEnabled, reports.length)}
        value={isEnabled}
        onChange={setEnabled}
      />
      {reports.length > 0 && (
        <ActionRow
          icon="email-outline"
          label="E-mail the crash log"
          description={formatCount(reports.length, 'report')}
          progressText={isComposing ? 'Opening your mail app…' : undefined}
          onPress={() => composeMail(() => createCrashLogMessage(reports))}
        />
      )}
      {fallback && <NoMailSheet {...fallback} />}
    </SettingsCard>
  );
}
