import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Directories of src/, outermost first. A layer imports only itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['sheets'],
  ['components'],
  ['store'],
  ['storage'],
  ['analysis', 'calendar', 'coach', 'games', 'practice', 'profiles', 'settings', 'stats', 'text'],
  ['platform'],
];
const FIRST_LAYER_WITHOUT_REACT = LAYERS.findIndex(layer => layer.includes('storage'));

const toDirectoryPattern = directories => `^(\\.\\.?/)+(src/)?(${directories.join('|')})/`;
const toolingImports = {
  regex: toDirectoryPattern(['dev', 'test']),
  message: 'App code must not import dev/ or test/.',
};
const adapterImports = {
  regex: toDirectoryPattern(['adapters']),
  message: 'Only index.js imports adapters/. Use the interface in platform/.',
};
const reactImports = {
  regex: '^react(-native)?($|[-/])',
  message: 'Storage, pure logic and platform interfaces must not depend on React.',
};
const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const layerConfigs = LAYERS.slice(1).map((layer, index) => {
  const outerLayers = LAYERS.slice(0, index + 1).flat();
  const outwardImports = {
    regex: `^(\\.\\./)+(${outerLayers.join('|')})/`,
    message: `This layer must not import ${outerLayers.join(', ')}.`,
  };
  const patterns = [toolingImports, adapterImports, outwardImports];
  if (index + 1 >= FIRST_LAYER_WITHOUT_REACT) patterns.push(reactImports);
  return { files: layer.map(name => `src/${name}/**`), rules: restrictImports(...patterns) };
});

const returnTypeRules = {
  '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';

export default defineConfig(
  globalIgnores(['android/', 'ios/', '**/build/', 'vendor/']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.js', 'test/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...restrictImports(toolingImports, adapterImports),
      ...returnTypeRules,
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
      ],
    },
  },
  layerConfigs,
  { files: ['dev/**'], rules: { ...restrictImports(adapterImports), ...returnTypeRules } },
);
