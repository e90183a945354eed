import { defineConfig } from '@playwright/test';

import { sharedConfig } from './sharedConfig';

export default defineConfig(sharedConfig, {
  testMatch: '*.spec.ts',
  projects: [{ name: 'browser-test' }],
});
