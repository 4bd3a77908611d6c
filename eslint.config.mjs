import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** For each directory under src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'components', 'config'],
  screens: ['hooks', 'components', 'domain', 'utils', 'config'],
  hooks: ['store', 'domain', 'utils', 'i18n', 'config'],
  store: ['domain', 'config'],
  components: ['domain', 'utils', 'config'],
  services: ['api', 'config'],
  api: ['domain', 'config'],
  utils: ['domain', 'config'],
  i18n: ['config'],
  domain: ['config'],
  config: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(
  ([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
  }),
);

const restrictImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

const restrictSyntax = (...restrictions) => ({
  'no-restricted-syntax': ['error', ...restrictions],
});

const APP_SYNTAX_RESTRICTIONS = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes has no toSorted.',
  },
  {
    selector: 'Literal[value="web"]',
    message: 'Pass stand-ins from the entry point in dev/.',
  },
  {
    selector: 'Identifier[name="__DEV__"]',
    message: 'Pass stand-ins from the entry point in dev/.',
  },
];

const APP_FILES = ['index.js', 'App.jsx', 'src/**/*.{js,jsx}'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/build/',
    '**/coverage/',
    'test-results/',
    'ios/',
    'android/',
    'vendor/',
  ]),
  {
    files: ['**/*.{js,jsx,mjs}'],
    extends: [js.configs.recommended],
    plugins: { 'import-x': importX },
    languageOptions: {
      parser: babelParser,
      parserOptions: {
        requireConfigFile: false,
        babelOptions: {
          configFile: false,
          parserOpts: { plugins: ['jsx', 'decorators-legacy'] },
        },
      },
      globals: globals.node,
    },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.js', '.jsx', '.mjs', '.json'] }),
      ],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'prefer-const': 'error',
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            {
              target: ['src', 'App.jsx', 'index.js'],
              from: ['dev', 'server', 'tools', '__tests__'],
            },
            { target: 'App.jsx', from: ['src/services', 'src/api'] },
            { target: 'server', from: ['src', 'dev'] },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.jsx', 'src/**/*.js', 'dev/preview/**/*.js'],
    extends: [
      react.configs.flat.recommended,
      react.configs.flat['jsx-runtime'],
      reactHooks.configs.flat.recommended,
    ],
    settings: { react: { version: 'detect' } },
    rules: { 'react/prop-types': 'off' },
  },
  { files: APP_FILES, rules: restrictSyntax(...APP_SYNTAX_RESTRICTIONS) },
  {
    files: ['src/{screens,components,navigation}/**/*.{js,jsx}'],
    rules: restrictImports(
      ['react-redux'],
      'Access the store through src/hooks.',
    ),
  },
  {
    files: ['src/domain/**/*.js'],
    rules: {
      ...restrictImports(
        ['react*', '@react*', 'axios'],
        'src/domain has no React and no I/O.',
      ),
      ...restrictSyntax(...APP_SYNTAX_RESTRICTIONS, {
        selector: 'MemberExpression[object.name="Date"][property.name="now"]',
        message: 'Take the time as a parameter.',
      }),
    },
  },
  {
    files: ['server/src/**/*.js'],
    ignores: ['server/src/**/*.repository.js', 'server/src/database/**'],
    rules: restrictSyntax({
      selector: 'CallExpression[callee.property.name="query"]',
      message: 'SQL belongs in a repository.',
    }),
  },
  {
    files: ['server/src/**/*.controller.js'],
    rules: restrictImports(
      ['*.repository.js'],
      'A controller calls a service.',
    ),
  },
  {
    files: ['__tests__/**/*.{js,jsx}'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['{bench/page,dev/preview,e2e}/**/*.{js,jsx,mjs}'],
    languageOptions: { globals: globals.browser },
  },
);
