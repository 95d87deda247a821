import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { createDeviceServices } from '@/lib/device';

const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
