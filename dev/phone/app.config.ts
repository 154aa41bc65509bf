// Expo compiles only this file; tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { createAppConfig } from '@app/mobile/config/createAppConfig';

/** Has its own application id, so that it installs beside the store build. */
export default createAppConfig({
  name: 'Geometry Dev',
  slug: 'dynamic-geometry-dev',
  applicationId: 'app.dynamicgeometry.dev',
  assetDirectory: '../../apps/mobile/assets',
});
