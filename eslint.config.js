import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'e2e/**'];

// Imports run downwards: a folder may use those listed after it.
const MOBILE_LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'runtime',
  'recording',
  'sensors',
  'outbox',
  'services',
  'store',
  'commands',
  'device',
  'helpers',
  'i18n',
  'theme',
  'config',
];
const SERVER_LAYERS = [
  'scripts',
  'routes',
  'middleware',
  'pages',
  'realtime',
  'jobs',
  'workers',
  'services',
  'db',
  'i18n',
  'config',
  'helpers',
];

const noDevImports = {
  regex: '(^|/)dev/',
  message: 'An entry point hands stand-ins in.',
};

// Screens are typed by the navigator that lists them, and the store by the
// cache that it holds.
const TYPES_FROM_ABOVE = '(navigation/(types|links)|services/api)$';

function layerRules(source, layers) {
  const restrict = (files, ...patterns) => ({
    files: [`${source}/${files}`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  });
  // From a file at this depth, that many `../` lead back to the source folder.
  const restrictAtDepth = depth =>
    layers.slice(1).map((layer, index) => {
      const above = layers.slice(0, index + 1).join('|');
      const upwards = `^(\\.\\./){${depth}}(?=(${above})(/|$))`;
      const message = 'Imports run downwards: see docs/architecture.md.';
      return restrict(
        layer + '/*'.repeat(depth),
        noDevImports,
        { regex: `${upwards}(?!${TYPES_FROM_ABOVE})`, message },
        { regex: upwards + TYPES_FROM_ABOVE, allowTypeImports: true, message }
      );
    });
  return [
    restrict('**', noDevImports),
    ...[1, 2, 3, 4].flatMap(restrictAtDepth),
  ];
}

const notOnPhones = { message: 'Hermes does not have this.' };

export default defineConfig(
  globalIgnores([
    '**/build/',
    '**/coverage/',
    'data/',
    'packages/mobile/{ios,android}/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // RTK Query and React Navigation ask for these three forms.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
    },
  },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: ['packages/mobile/**/*.js', 'packages/mobile/**/__tests__/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/mobile/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['packages/{mobile,shared}/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': [
        'error',
        ...[
          'Buffer',
          'TextDecoder',
          'URL',
          'crypto',
          'document',
          'structuredClone',
          'window',
        ].map(name => ({ name, ...notOnPhones })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced'].map(property => ({
          property,
          ...notOnPhones,
        })),
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          ...notOnPhones,
        })),
        { object: 'AbortSignal', property: 'timeout', ...notOnPhones },
      ],
    },
  },
  {
    // Types make linting slow, so they are loaded only where a lost error is silent.
    files: ['packages/mobile/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['packages/mobile/src/services/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Property[key.name=providesTags] > ArrayExpression > Literal[value=rides]',
          message: "Changes to rides name ids, so use tagsOf('rides', ids).",
        },
      ],
    },
  },
  {
    files: ['packages/server/src/pages/assets/*.js'],
    languageOptions: { globals: globals.browser, sourceType: 'script' },
  },
  layerRules('packages/mobile/src', MOBILE_LAYERS),
  layerRules('packages/server/src', SERVER_LAYERS)
);
