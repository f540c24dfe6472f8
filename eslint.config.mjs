import js from '@eslint/js';

import {createNodeResolver, importX} from 'eslint-plugin-import-x';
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
    '^(expo|@dr\\.pogodin/|@notifee/|@react-native-(async-storage|community|documents|firebase)/|react-native-(blob-util|image-picker|keychain|maps|pdf|permissions|print|share|signature-canvas|sound|tcp-socket|vision-camera|webview))',
  message: 'Only src/native imports device libraries; use DeviceServices.',
};
const CROSS_SLICE_IMPORTS = {
  regex: '^\\.\\./\\.\\./(?!\\.\\./package\\.json$)',
  message: 'Import from another slice or layer through the @/ alias.',
};

const API_HOOK_IMPORTS = {
  regex:
    '^@/shared/api/(fileHooks|mutationHooks|queryHooks|useApiForm)$|^@tanstack/',
  allowTypeImports: true,
  message: 'Call the API from a hook in model/.',
};
const APP_IMPORTS = {
  regex: '^@/|^(\\.\\./)+(src|domain)/',
  message: 'The server shares code with the app only through @tramo/domain.',
};
const QUERY_IMPORTS = {
  regex: '/query(Record)?\\.ts$',
  importNamePattern: '^(query|execute|delete)',
  message: "SQL belongs in its module's *Queries.ts.",
};

/** Each module imports only from those after it. */
const SERVER_MODULES = [
  'app',
  'clients',
  'reports',
  'retention',
  'imports',
  'operations',
  'billing',
  'shipments',
  'settings',
  'accounts',
  'geocoding',
  'platform',
];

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

const FIXED_UNIT_SYNTAX = {
  selector: String.raw`TemplateElement[value.cooked=/^\s(lb|kg|ft³|m³)(\s|$)/], JSXText[value=/\b(lb|kg|ft³|m³)(\s|$)/], JSXAttribute > Literal[value=/^(lb|kg|ft³|m³)$/]`,
  message:
    "Use the company's unit: formatWeight, formatMeasure or formatInUnit.",
};
const UNLOCALIZED_SYNTAX = [
  FIXED_UNIT_SYNTAX,
  {
    selector:
      'CallExpression[callee.name=/^parse(Float|Int|Decimal)$/], JSXOpeningElement[name.name=/TextField$/] > JSXAttribute[value.value=/^decimal(-pad)?$/]',
    message: 'Read a typed number with NumberField or AmountField.',
  },
  {
    selector:
      'CallExpression[callee.name="dayjs"][arguments.length=0], MemberExpression[property.name=/^(DateTimeFormat|toLocale(Date|Time)String|getHours)$/]',
    message:
      "This uses the phone's time zone. Use useFormatters, getLocalDate or company.today.",
  },
  {
    selector:
      'CallExpression[callee.property.name="refine"] > CallExpression[callee.name="t"], CallExpression[callee.property.name=/^(refine|addIssue)$/] > ObjectExpression > Property[key.name=/^(message|error)$/]',
    message: "A form does not show a schema's message. Use createUserMessage.",
  },
];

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
  const patterns = [
    {
      regex: `^@/(?!(${allowedLayers.join('|')})/)`,
      message: `src/${layer} may import only from: ${allowedLayers.join(', ')}.`,
    },
    SERVER_IMPORTS,
    CROSS_SLICE_IMPORTS,
    ...(layer === 'native' ? [] : [DEVICE_LIBRARY_IMPORTS]),
  ];
  return [
    restrictImports([`src/${layer}/**`], patterns),
    restrictImports([`src/${layer}/**/ui/**`], [...patterns, API_HOOK_IMPORTS]),
  ];
}

function listHigherModuleZones(name, index) {
  return SERVER_MODULES.slice(0, index).map(other => ({
    target: `server/src/${name}`,
    from: `server/src/${other}`,
    message: `server/src/${name} is below ${other}, and must not import it.`,
  }));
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
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, '**/i18n/formatters.ts', '**/DecimalField.tsx'],
    rules: {'no-restricted-syntax': ['error', ...UNLOCALIZED_SYNTAX]},
  },
  restrictLayerImports('app', ['app', 'features', 'entities', 'shared']),
  restrictLayerImports('features', ['entities', 'shared']),
  restrictLayerImports('entities', ['entities', 'shared']),
  restrictLayerImports('shared', ['shared']),
  restrictLayerImports('native', ['shared']),
  restrictImports(['index.js'], []),
  restrictImports(['server/**'], [APP_IMPORTS]),
  restrictImports(['server/src/**'], [APP_IMPORTS, QUERY_IMPORTS]),
  restrictImports(['server/src/**/{*Queries.ts,db/*}'], [APP_IMPORTS]),
  {
    files: ['server/src/**'],
    ignores: [...TEST_FILES, '**/*Queries.ts', '**/db/*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        FIXED_UNIT_SYNTAX,
        {
          selector:
            'FunctionDeclaration[id.name=/^(insert|update|upsert|delete)[A-Z]/]',
          message:
            'These verbs name SQL statements. A command creates, edits or removes.',
        },
      ],
    },
  },
  {
    files: ['{src,domain,server}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: ['.ts', '.tsx'],
          alias: {'@': [`${import.meta.dirname}/src`]},
        }),
      ],
    },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: SERVER_MODULES.flatMap(listHigherModuleZones),
        },
      ],
      'import-x/no-cycle': [
        'error',
        {includeTypes: true, ignoreExternal: true},
      ],
    },
  },
  restrictImports(
    ['domain/**'],
    [
      {
        regex:
          '^(?!\\.|zod$|big\\.js$|libphonenumber-js$)|^(\\.\\./)+(src|server)/',
        message:
          'The domain performs no I/O and imports only zod, big.js and libphonenumber-js.',
      },
    ],
  ),
);
