const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const SOURCE_FILES = ['index.ts', '{app,src,modules}/**/*.{ts,tsx}'];
const TOOLING_FILES = ['{dev,scripts,bench}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', '{test,e2e}/**'];

/** Highest first. A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['src/providers'],
  ['src/features'],
  ['src/components'],
  ['src/store'],
  ['src/sync', 'src/printing'],
  ['src/local-db'],
  ['src/services'],
  ['src/domain'],
];
const PRESENTATION_DIRECTORIES = ['src/design-system', 'src/i18n'];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer imports only from the layers below it.',
}));

const presentationZones = [
  {
    target: PRESENTATION_DIRECTORIES,
    from: LAYERS.flat().filter((directory) => directory !== 'src/domain'),
    message: 'design-system and i18n import only from domain.',
  },
  {
    target: ['src/local-db', 'src/services', 'src/domain'],
    from: PRESENTATION_DIRECTORIES,
    message: 'Only the layers above local-db import design-system and i18n.',
  },
];

const featureNames = readdirSync(path.join(__dirname, 'src'), { recursive: true })
  .map((entry) => /^features[\\/]([\w-]+)$/.exec(entry)?.[1])
  .filter(Boolean);

const featureZones = featureNames.map((featureName) => ({
  target: featureNames.filter((name) => name !== featureName).map((name) => `src/features/${name}`),
  from: `src/features/${featureName}`,
  except: ['./index.ts'],
  message: 'A feature imports another feature only through its index.ts.',
}));

const productionZone = {
  target: ['index.ts', 'app', 'src', 'modules'],
  from: ['dev', 'test', 'e2e', 'scripts'],
  message: 'Production code does not import development or test code.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/{.expo,dist,build,coverage,test-results,playwright-report}/',
    '{android,ios,server,screenshots}/',
    'dev/{android,ios,public}/',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The type check covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: [...SOURCE_FILES, ...TOOLING_FILES],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Adapters use `async` without `await` so that a synchronous throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [...layerZones, ...presentationZones, ...featureZones, productionZone].filter(
            (zone) => zone.target.length > 0,
          ),
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use the dev entry point.' }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright names a fixture's callback `use`, and Metro never bundles these files.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  prettierConfig,
]);
