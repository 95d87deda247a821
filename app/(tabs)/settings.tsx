import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export default function SettingsRoute(): ReactNode {
  return <TabScreen title="Settings" summary="" />;
}
