import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js'];
const COLOUR = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|#[0-9a-f]{6}\\b|\\b(rgb|hsl)a?\\(/i';
const USE_THEME = 'Take colours from the theme.';

const forbid = (target, from, message, except) => ({ target, from, message, ...(except && { except }) });

// Imports run one way: screen → query → API client; route → feature → platform; both sides → core.
const zones = [
  forbid('core', ['server', 'mobile'], 'core depends on neither the server nor the app.'),
  forbid('server', 'mobile', 'The server and the app share code through core.'),
  forbid('mobile/src', 'server', 'The server and the app share code through core.'),
  forbid('server/src/platform', 'server/src/features', 'Features build on the platform, not the reverse.'),
  forbid(['server/src/platform', 'server/src/features'], 'server/src/demo', 'Only the demo command loads the demo.'),
  forbid('mobile/src/theme', ['mobile/src/components', 'mobile/src/screens'], 'The theme depends on no view.'),
  forbid('mobile/src/services', 'mobile/src/queries', 'Queries call services, not the reverse.'),
  forbid(
    ['mobile/src/services', 'mobile/src/queries', 'mobile/src/components'],
    'mobile/src/screens',
    'Screens build on these, not the reverse.',
  ),
];

export default defineConfig([
  globalIgnores(['data/', 'test-results/', 'mobile/dist*/', 'mobile/android/', 'mobile/ios/', '**/.expo/']),
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    ignores: ['mobile/**'],
    extends: [js.configs.recommended, importPlugin.flatConfigs.recommended],
    languageOptions: { globals: globals.node },
    // Despite its name this only resolves paths. Unlike the default resolver, it reads a package's `exports`.
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { eqeqeq: ['error', 'smart'] },
  },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  // Only `npm run bench` installs the baseline's packages.
  {
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^(express|sequelize|jsonwebtoken|undici)$'] }] },
  },
  { files: ['mobile/**/*.js'], extends: [expo] },
  { files: ['mobile/*.js', 'mobile/{scripts,test}/**'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.test.js', 'mobile/jest.*.js', 'mobile/test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/named': 'error',
      // The rule's graph pre-pass would parse node_modules too, which takes minutes.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{core,server,mobile}/**/*.js'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: { 'import/no-nodejs-modules': 'error' },
  },
  {
    files: ['mobile/src/screens/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['axios'], message: 'Screens reach the server through src/queries.' }] },
      ],
    },
  },
  {
    files: ['mobile/App.js', 'mobile/src/**'],
    ignores: ['mobile/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOUR}]`, message: USE_THEME },
        { selector: `TemplateElement[value.raw=${COLOUR}]`, message: USE_THEME },
        {
          selector: 'Property[key.name=/color$/i] > Literal[value=/^(white|black|red|green|blue|gr[ae]y)$/]',
          message: USE_THEME,
        },
      ],
    },
  },
]);
