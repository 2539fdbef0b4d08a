import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

/** Each layer may import only the layers before it. */
const SERVER_LAYERS = [
  ['common', 'config', 'jobs', 'metrics'],
  ['gateways', 'health'],
  ['rate-limits', 'challenges', 'launch-checks'],
  ['verification-codes'],
  ['users'],
  ['files', 'audit-log', 'exchange-rates'],
  ['assets', 'profile-photos'],
  ['notifications', 'staff'],
  ['sessions'],
  ['credentials'],
  ['certificates'],
  ['contracts'],
  ['transactions', 'schedule', 'connections', 'culture'],
  ['net-worth', 'tax-credit', 'coverage'],
  ['payment-accounts'],
  ['contract-sync'],
  ['security-devices'],
  ['payments'],
  ['auth'],
  ['account-freeze'],
  ['claims', 'irp', 'retirement'],
  ['action-items', 'deletion-requests'],
  ['operations', 'purge', 'key-rotation'],
];
const APP_LAYERS = [
  ['lib', 'theme'],
  ['api', 'state', 'services', 'runtime', 'i18n'],
  ['components', 'hooks'],
  ['screens'],
  ['navigation'],
];
const CONSOLE_LAYERS = [['lib', 'theme'], ['api', 'state', 'i18n'], ['components', 'hooks'], ['pages'], ['navigation']];

const TEST_FILES = ['**/*.spec.ts', 'server/test/**', 'app/tests/**'];
const DEV_IMPORT = { regex: '(^|/)dev/', message: 'Production source must not import from a dev directory.' };
/** Prettier writes a space between two elements as `{' '}`, which only a browser accepts. */
const RAW_TEXT = {
  selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!=/Text$/]) > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.raw=/^'/])`,
  message: 'React Native accepts text only inside a Text component.',
};

function restrictImports(files, forbiddenDirectories) {
  const layerImport = {
    regex: `^(\\.\\./)+(${forbiddenDirectories.join('|')})/`,
    allowTypeImports: true,
    message: 'This import points to a later layer; see docs/architecture.md.',
  };
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [DEV_IMPORT, layerImport] }] },
  };
}

function restrictLayers(sourceDirectory, layers) {
  return layers.map((directories, index) =>
    restrictImports(
      directories.map((directory) => `${sourceDirectory}/${directory}/**/*.{ts,tsx}`),
      layers.slice(index + 1).flat(),
    ),
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-dev/',
    '**/.expo/',
    '{app,dev}/{android,ios}/',
    '**/schema.d.ts',
    '**/expo-env.d.ts',
  ]),
  { files: ['{app,dev}/**/*.{ts,tsx}'], extends: [expoConfig] },
  { files: ['console/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { globals: globals.node, parserOptions: { projectService: true } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['{app,console,server}/src/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }] },
  },
  {
    files: ['{app,dev}/src/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', RAW_TEXT] },
  },
  restrictImports(['app/*.{ts,tsx}', 'console/src/*.tsx', 'server/src/**/*.ts'], ['dev']),
  restrictLayers('server/src', SERVER_LAYERS),
  restrictLayers('app/src', APP_LAYERS),
  restrictLayers('console/src', CONSOLE_LAYERS),
  restrictImports(
    ['app/src/components/shared/**/*.{ts,tsx}'],
    ['api', 'state', 'services', 'runtime', 'screens', 'navigation'],
  ),
  {
    files: [...TEST_FILES, '**/*.{js,mjs}', 'server/vitest.config.ts'],
    extends: [typescriptConfigs.disableTypeChecked],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
