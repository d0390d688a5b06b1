import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP = ['mobile/**/*.{js,jsx}', 'dev/browser/**/*.{js,jsx}'];
const TESTS = ['*/test/**'];

const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const tooling = {
  regex: '(^@solferd|\\.\\.)/(dev|test|bench)(/|$)',
  message: 'The product never imports its tooling.',
};
const handedIn = (folder) => ({
  regex: `\\./${folder}/`,
  message: 'Only the entry imports this, and hands it in.',
});

const NOT_ON_HERMES = {
  selector: 'MemberExpression[property.name=/^(toSorted|groupBy|withResolvers|fromAsync)$/]',
  message: "The phones' JavaScript engine lacks this.",
};
const MISCOMPILED = {
  selector: 'ObjectPattern > Property[computed=true] ~ RestElement',
  message: "The app's Babel preset can lose a computed key here, which then stays in the rest.",
};
const LITERAL_COLOUR = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colours come from the theme.',
};
const LITERAL_TEXT = {
  selector:
    'JSXText[value=/[A-Za-z]/], JSXAttribute[name.name=/^(aria-label|label|title|subtitle|message|hint|placeholder)$/] > Literal[value=/[A-Za-z]/]',
  message: 'Words come from i18n/texts.',
};

export default defineConfig([
  globalIgnores(['mobile/{dist,android,ios}', 'test/output', '**/.expo']),
  js.configs.recommended,
  { ignores: [...APP, 'rules/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['test/{browser,screenshots}/**', 'bench/screens/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: APP,
    extends: [expo],
    // These parse every library that is imported, which takes minutes. The bundler checks the same.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['mobile/test/**', 'mobile/*.config.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{mobile,server,rules}/**/*.{js,jsx}'],
    ignores: TESTS,
    rules: { ...forbidImports(tooling), 'max-lines': ['error', 250] },
  },
  {
    files: ['server/*/**/*.js'],
    ignores: TESTS,
    rules: forbidImports(tooling, handedIn('gateways')),
  },
  {
    files: ['rules/*.js'],
    rules: { 'no-restricted-syntax': ['error', NOT_ON_HERMES, MISCOMPILED] },
  },
  {
    files: ['mobile/{app,src}/**/*.{js,jsx}'],
    ignores: ['mobile/src/theme/**'],
    rules: {
      ...forbidImports(tooling, handedIn('device')),
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'crypto',
        'Buffer',
        'Intl',
      ],
      'no-restricted-syntax': ['error', NOT_ON_HERMES, MISCOMPILED, LITERAL_COLOUR, LITERAL_TEXT],
    },
  },
]);
