import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const SOURCE_FILES = ['App.tsx', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A layer imports only the layers after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'services', 'database', 'domain'];

const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-encrypted-storage',
  'react-native-haptic-feedback',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-nitro-sqlite',
  'react-native-pdf',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];

function restrictImports(files, forbiddenDirectories) {
  const directories = ['adapters', 'benchmarks', 'dev', 'test', ...forbiddenDirectories];
  return {
    files,
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: NATIVE_LIBRARIES.map(name => ({ name, message: 'Only its adapter imports it.' })),
          patterns: [
            {
              regex: `^(\\.\\.?/)+(src/)?(${directories.join('|')})(/|$)`,
              message: 'This import goes against the layer order in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage', 'vendor', '.dev-data*']),
  typescriptEslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['dev/playwright/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  { files: ['*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: [...TEST_FILES, 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(\\.\\./)+(benchmarks|dev|test)/' }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|toLocale(Date|Time)String)$/]',
          message:
            'Hermes keeps a stale UTC offset after a time zone change. Use domain/time/localTime.',
        },
      ],
    },
  },
  restrictImports(SOURCE_FILES, []),
  restrictImports(
    ['src/{components,store}/**'],
    ['navigation', 'screens', 'hooks', 'services', 'database'],
  ),
  restrictImports(['src/{types,utils}/**'], [...LAYERS, 'components', 'store', 'i18n']),
  LAYERS.map((layer, index) => restrictImports([`src/${layer}/**`], LAYERS.slice(0, index))),
  restrictImports(['src/screens/**'], ['navigation', 'database']),
);
