import { defineConfig } from '@playwright/test';

import type { SceneOptions } from './driver/scene';
import { sharedConfig } from './sharedConfig';

export default defineConfig<SceneOptions>(sharedConfig, {
  testDir: 'scenes',
  testMatch: '*.ts',
  fullyParallel: true,
  projects: [
    { name: 'regular' },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'long-names', use: { hasLongNames: true } },
  ],
});
