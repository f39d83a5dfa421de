const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src/features'));
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'test/**', 'e2e/**'];

/** Every feature may use the stores of these features. */
const SHARED_APPLICATIONS = ['player', 'offers', 'cruises'];

// `routes.ts` holds only route types and the navigation reference, which any component may use.
const IMPORT_ZONES = [
  { target: './src', from: ['./dev', './test'] },
  {
    target: ['./src/core', './src/theme'],
    from: ['./src/features', './src/components', './src/screens', './src/navigation'],
  },
  {
    target: './src/features',
    from: ['./src/components', './src/screens', './src/navigation', './src/theme'],
  },
  { target: './src/components', from: './src/screens' },
  {
    target: ['./src/components', './src/screens'],
    from: './src/navigation',
    except: ['./routes.ts'],
  },
  {
    target: ['./src/components/**', './src/screens/**'],
    from: './src/features/*/infrastructure/**',
  },
  { target: './src/features/*/infrastructure/**', from: './src/features/*/application/**' },
  {
    target: './src/features/*/domain/**',
    from: [
      './src/features/*/application/**',
      './src/features/*/infrastructure/**',
      './src/core/services/**',
      './src/core/react/**',
    ],
  },
  ...FEATURE_NAMES.map((featureName) => ({
    target: `./src/features/${featureName}`,
    from: './src/features',
    except: [
      `./${featureName}`,
      ...FEATURE_NAMES.map((name) => `./${name}/domain`),
      ...SHARED_APPLICATIONS.map((name) => `./${name}/application`),
    ],
  })),
];

const LARGE_ENTRY_POINTS = [
  'date-fns',
  'zod',
  '@expo/vector-icons',
  '@expo-google-fonts/inter',
].map((name) => ({
  name,
  message: 'Import a subpath, so that only the used files ship.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', 'src/core/api/schema.d.ts', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...TEST_FILES],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-imports': ['error', { paths: LARGE_ENTRY_POINTS }],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes may lack it.',
        })),
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: 'Hermes may lack it.',
        })),
        { object: 'Date', property: 'now', message: 'Use the Clock service.' },
        { object: 'Alert', property: 'alert', message: 'Use useDialog.' },
      ],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: LARGE_ENTRY_POINTS,
          patterns: ['react', 'react-native*', 'expo*', 'axios', 'zustand'],
        },
      ],
    },
  },
  // Jest hoists `jest.mock` factories above imports, so they must use `require`.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
