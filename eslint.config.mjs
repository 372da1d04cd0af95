import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

// A directory imports only from the layers after its own.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['session'],
  ['sync'],
  ['queries'],
  ['services', 'adapters', 'scene', 'documents'],
  ['domain'],
  ['utils'],
  ['config'],
  ['types'],
];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  layer.map((directory) => ({
    target: `frontend/${directory}`,
    from: LAYERS.slice(0, index + 2)
      .flat()
      .filter((name) => name !== directory)
      .map((name) => `frontend/${name}`),
  })),
);

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  ...['DisplayNames', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const PHONE_IMPORT_RESTRICTIONS = [
  { name: 'expo-three', message: 'The package root installs a fake DOM. Import expo-three/build/Renderer.' },
  {
    name: 'expo-file-system',
    allowImportNames: ['Directory', 'File', 'FileMode', 'Paths'],
    allowTypeImports: true,
    message: 'The legacy functions throw at run time.',
  },
  {
    name: 'three',
    importNames: ['PMREMGenerator', 'RectAreaLight', 'TextureLoader'],
    message: 'expo-gl does not support this.',
  },
  { name: 'lodash', message: 'Metro bundles the whole package. Import lodash/<function>.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use components/ui/modals/Dialog.' },
];

const RAW_PRIMITIVE_RESTRICTION = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Button'],
  message: 'Use the primitives in components/ui.',
};

const FRAMEWORK_RESTRICTION = {
  regex: '^(@?react|@?expo|axios)',
  message: 'scene, documents and domain are free of React, Expo and axios.',
};

const TEST_FILES = ['frontend/__tests__/**', 'e2e/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.venv', 'output', 'frontend/types/api.generated.ts']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } },
    },
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript makes these checks, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // This file supplies a method that pdf.js needs and Node 20 lacks.
  { files: ['e2e/support/pdf.ts'], rules: { 'no-extend-native': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['frontend/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'frontend', from: 'dev' }] },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: 'Use expo-crypto.' },
        'document',
        'window',
        'localStorage',
      ],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-imports': [
        'error',
        { paths: [...PHONE_IMPORT_RESTRICTIONS, RAW_PRIMITIVE_RESTRICTION] },
      ],
    },
  },
  {
    files: ['frontend/components/ui/**'],
    rules: { 'no-restricted-imports': ['error', { paths: PHONE_IMPORT_RESTRICTIONS }] },
  },
  {
    files: ['frontend/{scene,documents,domain}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PHONE_IMPORT_RESTRICTIONS, patterns: [FRAMEWORK_RESTRICTION] },
      ],
    },
  },
]);
