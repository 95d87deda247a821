import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export default function SetListsRoute(): ReactNode {
  return <TabScreen title="Set Lists" summary="" />;
}
