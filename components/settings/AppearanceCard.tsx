import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/Chip';
import { usePreference } from '@/contexts/PreferencesContext';
import { useSavePreference } from '@/hooks/useWrite';
import type { Appearance } from '@/lib/preferences/preferenceStore';

import { CardSection, SettingsCard } from './SettingsCard';

const OPTIONS: { value: Appearance; label: string }[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceCard(): ReactNode {
  const appearance = usePreference('appearance');
  const savePreference = useSavePreference();
  return (
    <SettingsCard title="Appearance">
      <CardSection>
        <ChipGroup
          label="Appearance"
          options={OPTIONS}
          value={appearance}
          onChange={(value) => savePreference('appearance', value)}
          isStretched
        />
      </CardSection>
    </SettingsCard>
  );
}
