import type { ReactNode } from 'react';

import { TabScreen } from '@/components/ui/TabScreen';

export default function JokesRoute(): ReactNode {
  return <TabScreen title="Jokes" summary="" />;
}
