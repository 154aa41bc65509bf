// Expo compiles only this file; tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { createAppConfig } from './config/createAppConfig';
import { parseServerUrl } from './config/parseServerUrl';

const config = createAppConfig({
  name: 'Dynamic Geometry',
  slug: 'dynamic-geometry',
  applicationId: 'app.dynamicgeometry',
  assetDirectory: './assets',
});

export default { ...config, extra: { serverUrl: parseServerUrl(process.env.SERVER_URL) } };
