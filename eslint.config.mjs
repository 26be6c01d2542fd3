import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const server = (...folders) => folders.map((folder) => `services/server/${folder}`);
const PHONE = ['app', 'components', 'hooks', 'services/client'];
const BACKEND = ['services/server', 'services/stand-in'];
const ABOVE_FEATURES = server('http', 'jobs', 'commands');

/** Each folder, with the folders that it must not import. */
const FORBIDDEN = {
  app: BACKEND,
  components: ['app', ...BACKEND],
  hooks: ['app', 'components', ...BACKEND],
  'services/client': ['app', 'components', 'hooks', ...BACKEND],
  lib: [...PHONE, ...BACKEND],
  'services/stand-in': [...PHONE, 'services/server'],
  'services/server': PHONE,
  'services/server/http': ['services/stand-in', ...server('jobs', 'commands')],
  'services/server/jobs': ['services/stand-in', ...server('http', 'commands')],
  'services/server/features': ['services/stand-in', ...ABOVE_FEATURES],
  ...Object.fromEntries(
    ['sources', 'connectors', 'db', 'net'].map((layer, _, layers) => [
      `services/server/${layer}`,
      [
        'services/stand-in',
        ...ABOVE_FEATURES,
        ...server('features', ...layers.filter((other) => other !== layer && other !== 'net')),
      ],
    ]),
  ),
};

const TESTS = ['**/*.test.ts', '**/*.test.tsx', 'tests/**'];

export default defineConfig([
  { ignores: ['dist', 'data', 'data-demo', '.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: Object.entries(FORBIDDEN).map(([target, from]) => ({
            target,
            from: [...from, 'tests'],
          })),
        },
      ],
    },
  },
  {
    files: ['lib/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react', 'react-*', 'expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'lib is pure: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['services/server/**'],
    ignores: [...TESTS, ...server('db/**', 'features/auth/**', 'features/orgs/**')],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/db/identity'],
              message: 'Identity tables are reached through features/auth and features/orgs.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.mjs', '*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  { files: ['tests/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
