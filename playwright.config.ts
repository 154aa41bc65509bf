import { defineConfig } from '@playwright/test';
import which from 'which';

const STATIC_EXPORT_PORT = 8091;
/** Set it to test a running `npm run dev` instead of the static export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${STATIC_EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      // Allows software WebGL on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: previewUrl
    ? []
    : [
        {
          command: `sirv dev/preview/dist --quiet --port ${STATIC_EXPORT_PORT}`,
          port: STATIC_EXPORT_PORT,
        },
      ],
});
