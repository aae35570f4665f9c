const fs = require('node:fs');
const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** From the bottom up. Each layer imports only from those before it. */
const LAYERS = [
  'engine/source',
  'engine/notation',
  'engine/layout',
  'engine/book',
  'paint',
  'lib',
  'theme',
  'shared',
  'features',
  'app',
];
/** These run under Node, and the app imports none of them. */
const TOOLS = ['bench', 'bin', 'e2e', 'plugins', 'scripts'];
const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'test/**'];

const within = (folders) => folders.map((folder) => `${folder}/**`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(index + 1).map((above) => `./${above}`),
  message: `${layer}/ imports only from the layers below it.`,
}));
const featureZones = fs.readdirSync(`${__dirname}/features`).map((feature) => ({
  target: `./features/${feature}`,
  from: './features',
  except: [`./${feature}`],
  message: 'No feature imports another. What two of them need belongs in shared/ or lib/.',
}));
const toolZone = {
  target: LAYERS.map((layer) => `./${layer}`),
  from: [...TOOLS, 'test'].map((folder) => `./${folder}`),
  message: 'The app imports no tool and no test.',
};

const REACT = ['react', 'react-dom', 'react-native', 'react-native-*', '@react-native*/*'];
const EXPO = ['expo', 'expo-*', '@expo/*'];

function keepFreeOf(folder, packages) {
  // The leading slash keeps a pattern from matching inside a scoped name.
  const group = packages.map((name) => `/${name}`);
  const message = `${folder}/ also runs under plain Node.`;
  return {
    files: within([folder]),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const NOT_IN_HERMES = "The phone's JavaScript engine lacks this, though Node and browsers have it.";

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'test-results', 'expo-env.d.ts'] },
  expoConfig,
  { rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  {
    files: within(['engine', ...LAYERS]),
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones, toolZone] }],
      'import/no-nodejs-modules': 'error',
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'no-restricted-globals': ['error', { name: 'Worker', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: NOT_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'Segmenter', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: ':matches(Program, ExportNamedDeclaration) > VariableDeclaration[kind!="const"][declare!=true]',
          message: 'A module keeps no state. Give it to an object that is handed down.',
        },
        { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
        { selector: 'NewExpression[callee.name="RegExp"][arguments.1.value=/v/]', message: NOT_IN_HERMES },
      ],
    },
  },
  keepFreeOf('engine', [...REACT, ...EXPO, '@shopify/*']),
  keepFreeOf('paint', [...REACT, ...EXPO]),
  { files: ['*.config.js', ...within(TOOLS)], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // A test may have to load a module after its doubles are in place.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
