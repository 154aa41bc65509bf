// Expo compiles only this file; tsx compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { createAppConfig } from './config/createAppConfig';

export default createAppConfig({
  name: 'Dynamic Geometry',
  slug: 'dynamic-geometry',
  applicationId: 'app.dynamicgeometry',
  assetDirectory: './assets',
});
