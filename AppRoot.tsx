import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/lib/services';

const routes = require.context('./app');

/** The whole app, running on the `services` that an entry point hands in. */
export function AppRoot({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
