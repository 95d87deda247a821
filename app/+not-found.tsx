import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen noun="page" />;
}
