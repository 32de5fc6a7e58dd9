import { defineConfig } from '@playwright/test';
import { previewConfig } from '../previewConfig';

export default defineConfig(previewConfig, {
  testMatch: '*.screenshots.ts',
  timeout: 900_000,
  fullyParallel: true,
  workers: '50%',
});
