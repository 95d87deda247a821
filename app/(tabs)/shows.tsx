import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export default function ShowsRoute(): ReactNode {
  return <TabScreen title="Shows" summary="" />;
}
