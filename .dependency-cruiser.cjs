const SOURCE = '^apps/mobile/src';
const LOWER_LAYERS = ['session', 'storage', 'api', 'native'];
const SHARED_DIRECTORIES = ['i18n', 'format'];

/** Matches the name of any directory in src/ except `names`. */
function matchDirectoryExcept(names) {
  return `(?!(?:${names.join('|')})/)[^/]+`;
}

const NON_FEATURES = ['navigation', 'screens', ...LOWER_LAYERS, ...SHARED_DIRECTORIES];
const FEATURE = matchDirectoryExcept(NON_FEATURES);

// From top to bottom. A layer imports only from itself and the layers below it.
const LAYERS = [
  { name: 'app', path: `${SOURCE}/(?!features\\.ts$)[^/]+$` },
  { name: 'navigation', path: `${SOURCE}/navigation/` },
  { name: 'feature-registry', path: `${SOURCE}/features\\.ts$` },
  ...['screens', 'chat'].map(name => ({ name, path: `${SOURCE}/${name}/` })),
  { name: 'features', path: `${SOURCE}/${matchDirectoryExcept([...NON_FEATURES, 'chat'])}/` },
  ...LOWER_LAYERS.map(name => ({ name, path: `${SOURCE}/${name}/` })),
  { name: 'shared', path: `${SOURCE}/(?:${SHARED_DIRECTORIES.join('|')})/` },
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `no-upward-import-from-${layer.name}`,
  from: { path: layer.path },
  to: { path: LAYERS.slice(0, index + 1).map(upperLayer => upperLayer.path) },
}));

const rules = [
  ...layerRules,
  {
    name: 'import-feature-through-index',
    from: { path: `${SOURCE}/(${FEATURE})/` },
    to: {
      path: `${SOURCE}/${FEATURE}/`,
      pathNot: [`${SOURCE}/$1/`, `${SOURCE}/[^/]+/index\\.ts$`],
    },
  },
  {
    name: 'no-dev-or-test-code-in-release',
    from: { pathNot: ['^apps/mobile/dev/', '/test/'] },
    to: { path: ['^apps/mobile/dev/', '^(?:apps|packages)/[^/]+/test/'] },
  },
  {
    name: 'phone-adapters-only-in-entries',
    from: {
      pathNot: ['^apps/mobile/(?:|dev/)index\\.ts$', `${SOURCE}/native/phone/`, '/test/'],
    },
    to: { path: `${SOURCE}/native/phone/` },
  },
  { name: 'no-app-code-in-design', from: { path: '^packages/design/' }, to: { path: '^apps/' } },
  { name: 'no-cycle', from: {}, to: { circular: true } },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['^apps/mobile/(?:android|ios)/', '/\\.(?:cache|expo)/'] },
    tsPreCompilationDeps: true,
  },
};
