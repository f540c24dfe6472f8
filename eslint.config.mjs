import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const TOOLING_IMPORTS = {
  regex: '^\\.\\.?/(\\.\\./)*(dev|test|bench)/',
  message: 'Production code must not import from dev/, test/ or bench/.',
};
const SERVER_IMPORTS = {
  regex: '^@tramo/server|^(\\.\\./)+server/|^node:',
  message:
    'Code that runs on the phone must not import server or Node modules.',
};
const DEVICE_LIBRARY_IMPORTS = {
  regex:
    '^(expo|@dr\\.pogodin/|@notifee/|@react-native-(async-storage|community|documents|firebase)/|react-native-(blob-util|image-picker|keychain|maps|pdf|permissions|print|share|signature-canvas|sound|vision-camera|webview))',
  message: 'Only src/native imports device libraries; use DeviceServices.',
};
const CROSS_SLICE_IMPORTS = {
  regex: '^\\.\\./\\.\\./(?!\\.\\./package\\.json$)',
  message: 'Import from another slice or layer through the @/ alias.',
};

/** TypeScript's `lib` setting rejects the other built-ins that Hermes lacks. */
const BUILT_INS_MISSING_FROM_HERMES = [
  {object: 'Intl', property: 'DisplayNames'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Locale'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {property: 'formatToParts'},
].map(builtIn => ({
  ...builtIn,
  message: 'Hermes does not implement it on both platforms.',
}));

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: [TOOLING_IMPORTS, ...patterns]},
      ],
    },
  };
}

function restrictLayerImports(layer, allowedLayers) {
  return restrictImports(
    [`src/${layer}/**`],
    [
      {
        regex: `^@/(?!(${allowedLayers.join('|')})/)`,
        message: `src/${layer} may import only from: ${allowedLayers.join(', ')}.`,
      },
      SERVER_IMPORTS,
      CROSS_SLICE_IMPORTS,
      ...(layer === 'native' ? [] : [DEVICE_LIBRARY_IMPORTS]),
    ],
  );
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '**/.expo', 'test-results']),
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [tseslint.configs.recommended],
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.node.json', 'tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  // Vitest and Playwright find a fixture's dependencies in its object pattern, even an empty one.
  {
    files: TEST_FILES,
    rules: {
      'no-empty-pattern': ['error', {allowObjectPatternsAsParameters: true}],
    },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['{src,domain}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_FROM_HERMES],
    },
  },
  restrictLayerImports('app', ['app', 'features', 'entities', 'shared']),
  restrictLayerImports('features', ['entities', 'shared']),
  restrictLayerImports('entities', ['entities', 'shared']),
  restrictLayerImports('shared', ['shared']),
  restrictLayerImports('native', ['shared']),
  restrictImports(['index.js'], []),
  restrictImports(
    ['server/**'],
    [
      {
        regex: '^@/|^(\\.\\./)+(src|domain)/',
        message:
          'The server shares code with the app only through @tramo/domain.',
      },
    ],
  ),
  restrictImports(
    ['domain/**'],
    [
      {
        regex: '^(?!\\.|zod$|big\\.js$)|^(\\.\\./)+(src|server)/',
        message: 'The domain performs no I/O and imports only zod and big.js.',
      },
    ],
  ),
);
