import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = Number(process.env.PREVIEW_PORT ?? 5392);
const ROOT_DIRECTORY = join(__dirname, '..');

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)));
  const path = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** Builds and serves the production preview, in Chromium at phone size. */
export const previewConfig: PlaywrightTestConfig = {
  outputDir: join(ROOT_DIRECTORY, 'build/playwright'),
  reporter: 'list',
  workers: 1,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `vite build --config dev/vite.config.mts --logLevel error && vite preview --config dev/vite.config.mts --port ${PORT} --strictPort`,
    cwd: ROOT_DIRECTORY,
    port: PORT,
    timeout: 300_000,
  },
};
