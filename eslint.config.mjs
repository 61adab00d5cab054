import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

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
const featureImports = {
  regex: '(^@|\\.)/features/',
  message: 'This layer must not import a feature.',
};
const reactImports = {
  regex: '^(react|expo|@react|@expo|zustand$|@/(components|theme|store))',
  message: 'src/client must run without React and React Native.',
};
const weightTableImports = {
  regex: '/weight/tables$',
  message: 'Only the weight module may access the weight tables.',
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
    ignores: [...TEST_FILES, '**/systemClock.ts'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Read the time from the injected clock.',
        },
        {
          selector: "MemberExpression[object.name='db'][property.name='transaction']",
          message: 'Use runTransaction, which always releases its connection.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'app/**', 'src/**'], [serverImports]),
  restrictImports(['src/{components,theme,lib,services}/**'], [serverImports, featureImports]),
  restrictImports(['src/client/**'], [serverImports, featureImports, reactImports]),
  restrictImports(['server/src/**'], [appImports, weightTableImports]),
  restrictImports(['core/**'], [nonCoreImports]),
]);
