const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports run down this list only.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'reports',
  'calculators',
  'functions',
  'data',
  'types',
  'constants',
];
const FIRST_PURE = LAYERS.indexOf('reports');

const DEVICE = {
  group: [
    '@react-native-async-storage/*',
    'expo-print',
    'expo-sharing',
    'expo-file-system',
    'expo-file-system/*',
    'expo-image-*',
    'expo-document-picker',
    'expo-haptics',
    'expo-localization',
  ],
  message: 'Only services/ touches the device.',
};
const FRAMEWORK = {
  regex: '^(react|expo|@expo|@react-native|@gorhom|zustand|nativewind|sonner)',
  message: 'From reports/ down, code is pure TypeScript.',
};
const WHOLE_PACKAGES = ['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter', 'zod'].map((name) => ({
  name,
  message: 'Import one entry (date-fns/format, zod/mini): the whole package would be bundled.',
}));
const OTHER_TOUCHABLES = {
  group: ['react-native', 'react-native-gesture-handler', '@gorhom/bottom-sheet', 'expo-router'],
  importNamePattern: '^(Pressable|Touchable\\w+|\\w*Button|Switch|Link)$',
  message: 'Use components/common/Pressable, which makes a double tap act once.',
};

const layerRules = LAYERS.map((layer, depth) => ({
  files: [`${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: WHOLE_PACKAGES,
        patterns: [
          { regex: '^\\.\\./', message: 'Outside the folder, import through @/.' },
          {
            regex: `^@/(${['tests', 'bench', 'scripts', ...LAYERS.slice(0, depth)].join('|')})/`,
            message: `${layer}/ imports only from the layers below it.`,
          },
          OTHER_TOUCHABLES,
          ...(layer === 'services' ? [] : [DEVICE]),
          ...(depth >= FIRST_PURE ? [FRAMEWORK] : []),
        ],
      },
    ],
    'no-restricted-globals': ['error', 'parseFloat', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    'no-restricted-syntax':
      layer === 'constants'
        ? 'off'
        : ['error', { selector: 'Literal[value=/^#[0-9a-fA-F]{6}$/]', message: 'Colours live in constants/theme.ts.' }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'no-eval': 'error',
    'no-new-func': 'error',
    '@typescript-eslint/no-explicit-any': 'error',
    '@typescript-eslint/explicit-module-boundary-types': 'error',
  },
}));

module.exports = defineConfig([
  { ignores: ['dist/', 'dist-phones/', '.expo/', 'android/', 'ios/', 'test-output/'] },
  expo,
  // tsc checks imported names already, and these rules parse all of node_modules to do the same.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/export': 'off',
    },
  },
  { files: ['*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['tests/**/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
  // React Compiler silently skips a component that it cannot compile, which is then drawn at every key.
  {
    files: ['{app,components,hooks}/**'],
    rules: Object.fromEntries(
      ['hooks', 'invariant', 'rule-suppression', 'syntax', 'todo'].map((rule) => [`react-hooks/${rule}`, 'error']),
    ),
  },
  ...layerRules,
]);
