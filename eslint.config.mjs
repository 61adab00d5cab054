import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

import { layerRule } from './lint/layerRule.mjs';
import { literalTextRule } from './lint/literalTextRule.mjs';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const toolingImports = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Shipped code must not import dev/, test/ or bench/.',
};
const serverImports = {
  regex: '^@wayfellow/server|^(\\.\\.?/)+server/',
  message: 'The app must not import the server.',
};
const appImports = {
  regex: '^@/|^(\\.\\./)+(src|app)/',
  message: 'The server must not import the app.',
};
const reactImports = {
  regex: '^(react|expo|@react|@expo|zustand$|@tanstack/react)',
  message: 'This layer must run without React and React Native.',
};
const weightTableImports = {
  regex: '/schema/weight$',
  message: 'Only the weight module may access the weight tables.',
};
const ownWeightImports = {
  regex: '/weight$',
  importNames: ['exportOwnWeights'],
  message: "Only the export workflow may read a member's own weights.",
};
const nonCoreImports = {
  regex: '^(?!zod$|\\.)|^(\\.\\./)+(src|server|app)/',
  message: 'core may import only zod and its own files.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [toolingImports, ...patterns] }] },
  };
}

const systemTime = {
  selector:
    "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Read the time from the injected clock.',
};
const processTimeZone = {
  selector: [
    'CallExpression[callee.property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes)|getTimezoneOffset|to(Locale)?(Date|Time)String|toLocaleString)$/]',
    "NewExpression[callee.name='Date'][arguments.length>1]",
    "[callee.property.name='DateTimeFormat']:not(:has(Property[key.name='timeZone']))",
  ].join(),
  message: 'Hermes keeps its first time zone. Use src/lib/format or src/lib/timeZone.',
};
const transactionInternals = {
  selector: [
    'CallExpression[callee.property.name=/^(transaction|for)$/]',
    "MemberExpression[property.name='publish']:matches([object.name='events'], [object.property.name='events'])",
    'TemplateElement[value.raw=/pg_advisory|for (no key )?update|for (key )?share/]',
  ].join(),
  message: 'Only runTransaction starts a transaction, acquires a lock or publishes an event.',
};
const directApiAccess = {
  selector: "Identifier[name='api']",
  message: 'Components call the API through src/queries or the account.',
};

function restrictSyntax(files, restrictions) {
  return {
    files,
    ignores: [...TEST_FILES, '**/systemClock.ts'],
    rules: { 'no-restricted-syntax': ['error', systemTime, ...restrictions] },
  };
}

const strictTypeScriptRules = Object.assign(
  {},
  ...typescriptEslint.configs.strict.map((config) => config.rules),
);

export default defineConfig([
  globalIgnores(['build', 'server/dist', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...strictTypeScriptRules,
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These rules parse every dependency to repeat what the type checker reports.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Vitest and Playwright read a fixture's dependencies from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,core/src,server/src}/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['{src,server/src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { wayfellow: { rules: { layers: layerRule, 'literal-text': literalTextRule } } },
    rules: { 'wayfellow/layers': 'error', 'wayfellow/literal-text': 'error' },
  },
  restrictSyntax(['{src,core/src}/**'], [processTimeZone]),
  restrictSyntax(['server/src/**'], [transactionInternals]),
  restrictSyntax(['server/src/db/transaction.ts'], []),
  restrictSyntax(
    ['src/{hooks,components,features,screens}/**'],
    [processTimeZone, directApiAccess],
  ),
  restrictImports(['index.ts', 'app/**', 'src/**'], [serverImports]),
  restrictImports(['src/{api,queries,client}/**'], [serverImports, reactImports]),
  restrictImports(['server/src/**'], [appImports, weightTableImports, ownWeightImports]),
  restrictImports(['server/src/workflows/buildExport.ts'], [appImports, weightTableImports]),
  restrictImports(['server/src/modules/weight/**'], [appImports]),
  restrictImports(['core/**'], [nonCoreImports]),
]);
