// Expo compiles only this file; tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { createAppConfig } from './config/createAppConfig';
import { parseBuildSettings } from './config/parseBuildSettings';

const config = createAppConfig({
  name: 'Dynamic Geometry',
  slug: 'dynamic-geometry',
  applicationId: 'app.dynamicgeometry',
  assetDirectory: './assets',
});

export default { ...config, extra: parseBuildSettings(process.env) };
