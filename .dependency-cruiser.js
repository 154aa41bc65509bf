/** Each directory of core may import only those before it. */
const CORE_DIRECTORIES = [
  'common',
  'math',
  'expression',
  'plot',
  'scene',
  'editor',
  'graph',
  'geometry',
  'plane',
  'plot3d',
  'whiteboard',
  'document',
  'examples',
  'api',
  'membership',
  'sync',
  'feedback',
];

const NATIVE_ONLY_PACKAGES = [
  'expo-(clipboard|constants|crypto|document-picker|file-system|haptics|iap|image-.*)',
  'expo-(keep-awake|network|print|secure-store|sqlite)',
  'react-native-(share|webview)',
];

function createRule(name, from, to) {
  return { name, severity: 'error', from, to };
}

const coreOrderRules = CORE_DIRECTORIES.map((directory, index) =>
  createRule(
    `core-${directory}-imports-only-earlier-directories`,
    { path: `^packages/core/src/${directory}/` },
    {
      path: '^packages/core/src/',
      pathNot: `^packages/core/src/(${CORE_DIRECTORIES.slice(0, index + 1).join('|')})/`,
    },
  ),
);

module.exports = {
  forbidden: [
    ...coreOrderRules,
    createRule('no-cycles', {}, { circular: true }),
    createRule('no-unresolved-imports', {}, { couldNotResolve: true }),
    createRule(
      'plot3d-is-independent-of-plane',
      { path: '^packages/core/src/plot3d/' },
      { path: '^packages/core/src/plane/' },
    ),
    createRule(
      'core-is-independent-of-platforms',
      { path: '^packages/core/' },
      { path: '^apps/|node_modules/(@types/)?(react|expo)' },
    ),
    createRule(
      'phone-code-uses-no-node-api',
      { path: '^(packages/core|apps/mobile)/src/' },
      { dependencyTypes: ['core'] },
    ),
    createRule(
      'screens-are-independent',
      { path: '^apps/mobile/src/screens/([^/]+)/' },
      { path: '^apps/mobile/src/screens/', pathNot: '^apps/mobile/src/screens/$1/' },
    ),
    createRule(
      'only-entry-points-import-adapters',
      { path: '^apps/mobile/src/', pathNot: '/adapters/' },
      { path: `/adapters/|node_modules/(${NATIVE_ONLY_PACKAGES.join('|')})/` },
    ),
    createRule(
      'production-imports-no-stand-ins',
      { path: '^(apps|packages)/' },
      { path: '^(dev|bench|test)/|^(apps|packages)/.*/test/' },
    ),
    createRule(
      'server-treats-documents-as-opaque',
      { path: '^apps/server/' },
      {
        path: '^(packages/core|apps/mobile)/',
        pathNot: '^packages/core/src/(common|api|membership)/',
      },
    ),
  ],
  options: {
    exclude: '\\.test\\.tsx?$|^apps/mobile/dist/',
    doNotFollow: 'node_modules|/test/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default', 'types'],
      mainFields: ['main', 'types'],
    },
  },
};
