import { defineConfig } from '@playwright/test';
import which from 'which';

// Both ports differ from those of `npm run dev`, which may be running.
const STATIC_EXPORT_PORT = 8091;
const STATIC_EXPORT_URL = `http://localhost:${STATIC_EXPORT_PORT}`;
const DEV_SERVER_PORT = 3091;
const DEV_SERVER_URL = `http://127.0.0.1:${DEV_SERVER_PORT}`;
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
    baseURL: previewUrl ?? STATIC_EXPORT_URL,
    storageState: {
      cookies: [],
      origins: [
        {
          origin: STATIC_EXPORT_URL,
          localStorage: [{ name: 'devServerUrl', value: DEV_SERVER_URL }],
        },
      ],
    },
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
        {
          command: 'tsx dev/server.ts',
          url: `${DEV_SERVER_URL}/health`,
          env: { DEV_SERVER_PORT: String(DEV_SERVER_PORT), DEV_DATABASE_NAME: 'geometry_e2e' },
          // Shows the cause when PostgreSQL is unreachable.
          stdout: 'pipe',
        },
      ],
});
