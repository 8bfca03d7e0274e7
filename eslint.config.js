import { fileURLToPath } from 'node:url';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import imports from 'eslint-plugin-import';
import globals from 'globals';

// A layer imports only from its own row and the rows below it.
const BACKEND_LAYERS = [
  ['api', 'realtime', 'workers'],
  ['services', 'schemas'],
  ['policies'],
  ['repositories', 'adapters'],
  ['core'],
];
const APP_LAYERS = [
  ['root'],
  ['stack'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['api'],
  ['redux'],
  ['platform'],
  ['theme', 'i18n', 'utils'],
];

const noUpwardImports = (above, alias) => ({
  regex: `^(${alias}|(\\.\\./)+)(${above.join('|')})/`,
  message: 'Imports run one way: see docs/architecture.md.',
});

const sqlStaysInRepositories = { regex: '^(kysely|pg)$', message: 'SQL belongs in repositories/.' };

const backendRules = (layer, above) => [
  ...(above.length ? [noUpwardImports(above, '#')] : []),
  ...(['repositories', 'core'].includes(layer) ? [] : [sqlStaysInRepositories]),
  ...(BACKEND_LAYERS[0].includes(layer)
    ? [{ regex: '^#repositories/', message: 'Reach data through a service.' }]
    : []),
];

const appRules = (layer, above) => [
  // Inside a feature, ../components/ and ../hooks/ are the feature's own, and lie below screens anyway.
  ...(above.length ? [noUpwardImports(above, '@/')] : []),
  { regex: '^(lucide-react-native|@expo-google-fonts/inter)$', message: 'Import the one file you need.' },
  ...(layer === 'screens'
    ? [
        {
          regex: '^(@/screens/|(\\.\\./)+(?!components/|hooks/|\\.\\./)[^/]+/)',
          message: "One feature's screens never import another's.",
        },
      ]
    : []),
];

const layered = (root, layers, rulesFor) =>
  layers.flatMap((row, depth) =>
    row.map((layer) => ({
      files: [`${root}/${layer}/**/*.js`],
      ignores: ['**/*.test.js'],
      rules: {
        'no-restricted-imports': ['error', { patterns: rulesFor(layer, layers.slice(0, depth).flat()) }],
      },
    })),
  );

const folder = (path) => fileURLToPath(new URL(path, import.meta.url));

const APP_ALIASES = {
  '@': [folder('mobile/src')],
  '#domain': [folder('domain/src')],
  '#testing': [folder('backend/test/support')],
};

// With no type checker, these rules are what notices a wrong import before the code runs.
const importChecks = {
  plugins: imports.flatConfigs.recommended.plugins,
  settings: {
    'import/ignore': ['node_modules', '\\.(json|css)$'],
    // For the `imports` of package.json, which the plugin's own resolver does not read.
    'import/resolver': {
      typescript: { alias: APP_ALIASES },
    },
  },
  rules: {
    'import/no-unresolved': ['error', { ignore: ['^(?!\\.|@/|#)'] }],
    'import/named': 'error',
    'import/default': 'error',
    'import/namespace': 'error',
    // Its search for connected components costs more here than it saves.
    'import/no-cycle': ['error', { disableScc: true }],
    'import/no-named-as-default-member': 'off',
  },
};

export default [
  { ignores: ['data/', 'data-demo/', 'mobile/dist*/', 'mobile/.expo/', 'mobile/android/', 'mobile/ios/'] },
  js.configs.recommended,
  { ignores: ['mobile/**', 'domain/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  ...expo.map((config) => ({ ...config, basePath: 'mobile' })),
  importChecks,
  { files: ['mobile/src/**/*.js'], ignores: ['**/*.test.js'], rules: { 'react/jsx-no-literals': 'error' } },
  {
    files: ['mobile/*.js', 'mobile/test/**', 'mobile/**/*.test.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { rules: { eqeqeq: ['error', 'smart'], 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['domain/src/**/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(node:|#|@/)', message: 'domain/ does no I/O and depends on no layer.' }] },
      ],
    },
  },
  ...layered('backend/src', BACKEND_LAYERS, backendRules),
  ...layered('mobile/src', APP_LAYERS, appRules),
];
