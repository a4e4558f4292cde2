const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A directory of src/ may import from its own layer and from the layers below it.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store', 'services'],
  ['api', 'database', 'platform', 'locales'],
  ['domain', 'constants'],
];

function getPaths(directories) {
  return directories.map((directory) => `./src/${directory}`);
}

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getPaths(layer),
  from: getPaths(LAYERS.slice(0, index + 1).flat()),
}));

const TEST_FILES = ['test/**/*.{ts,tsx}', '**/*.test.{ts,tsx}'];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src/**/!(*.test).{ts,tsx}', './index.ts'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      // TypeScript makes these checks, and the rules parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // An adapter uses async without await to turn a synchronous exception into a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      // Jest's asymmetric matchers are typed as any.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
);
