import { defineConfig } from '@playwright/test';

import { baseConfig } from '@/test/e2e/config';

const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig(baseConfig, {
  fullyParallel: true,
  workers: '100%',
  reporter: 'dot',
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({ name, use: { viewport } })),
});
