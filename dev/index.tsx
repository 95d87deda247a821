import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactNode } from 'react';

import { AppRoot } from '@/AppRoot';
import type { Services } from '@/lib/services';

import { createPreviewServices } from './standIns';

const servicesPromise = createPreviewServices(new URLSearchParams(window.location.search));

function Preview(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => void servicesPromise.then(setServices), []);
  return services && <AppRoot services={services} />;
}

registerRootComponent(Preview);
