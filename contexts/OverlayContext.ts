import type { OverlayStore } from '@/lib/overlays/overlayStore';

import { createRequiredContext } from './createRequiredContext';

export const [OverlayContext, useOverlays] = createRequiredContext<OverlayStore>('OverlayContext');
