import js from '@eslint/js';
import imports from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const EXTENSIONS = ['.js', '.jsx', '.cjs', '.json'];

/** Forbids each layer from importing any layer listed before it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const importZones = [
  ...oneWay('app/src', ['screens', 'components', 'hooks', 'stores', 'services', 'lib']),
  ...oneWay('backend/src', ['routes', 'controllers', 'services', 'models']),
  {
    target: ['app/src/screens', 'app/src/components'],
    from: ['app/src/services', 'app/src/lib'],
    message: 'Go through a store.',
  },
  { target: 'core/src', from: ['app', 'backend'] },
  { target: 'app/src', from: 'backend' },
  { target: 'backend/src', from: 'app' },
];

const WORDS = String.raw`/[A-Za-z\u0900-\u0C7F]/`;
const SHOWN_PROP =
  'JSXAttribute[name.name=/^(label|title|hint|message|placeholder|caption|accessibility(Label|Hint)|aria-label)$/]';
const SHOWN_CHILD = ':matches(JSXElement, JSXFragment)';
const CHOICE = ':matches(ConditionalExpression, LogicalExpression)';

const untranslatedText = [
  `JSXText[value=${WORDS}]`,
  `${SHOWN_PROP} > Literal[value=${WORDS}]`,
  ...[SHOWN_PROP, SHOWN_CHILD].flatMap((place) => [
    `${place} > JSXExpressionContainer > Literal[value=${WORDS}]`,
    `${place} > JSXExpressionContainer > ${CHOICE} > Literal[value=${WORDS}]`,
    `${place} > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.raw=${WORDS}]`,
  ]),
].map((selector) => ({ selector, message: 'Shown text comes from t().' }));

const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?[(])/]',
  message: 'Colours come from the theme.',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'data/', 'demo-data/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: imports },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      // React Native's own source is Flow, and Expo's is TypeScript.
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        imports.createNodeResolver({ extensions: [...EXTENSIONS, '.ts'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: importZones },
      ],
    },
  },
  {
    ignores: ['core/src/**', 'app/src/**', 'app/*.jsx'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['e2e/**', 'bench/**', 'scripts/**', 'app/**/*.web.{js,jsx}', 'app/public/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['app/test/**'],
    ignores: ['app/test/node/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    files: ['app/**/*.{js,jsx}'],
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        __DEV__: false,
        process: false,
        require: false,
        requestAnimationFrame: false,
        cancelAnimationFrame: false,
      },
    },
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['core/src/**', 'app/src/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'Intl', message: 'It is slow on Android.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        { property: 'localeCompare', message: 'It is slow on Android.' },
      ],
    },
  },
  {
    files: ['core/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] },
  },
  {
    files: ['app/App.jsx', 'app/src/{screens,components}/**'],
    rules: { 'no-restricted-syntax': ['error', ...untranslatedText, colourLiteral] },
  },
];
