// Metro leaves expo-symbols out too.
const moduleNameMapper = { '\\.css$|^expo-symbols$': '<rootDir>/tests/support/empty.js', '^@/(.*)$': '<rootDir>/$1' };

const UNCOMPILED = [
  '.*react-native',
  '@?expo',
  'nativewind',
  'sonner-native',
  '@gorhom',
  'standard-navigation',
  'nanoid',
  'country-to-currency',
];

const COMPONENTS = '^(?!.*/node_modules/).*/(app|components|hooks)/.*\\.tsx?$';

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/phoneMocks.js'],
  // Metro tells Babel to run React Compiler on the app's own code, and the preset does not.
  transform: {
    [COMPONENTS]: ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } }],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
  moduleNameMapper,
});

module.exports = {
  // A worker's first screen test also compiles the app, which takes minutes on a small machine with a cold cache.
  testTimeout: 600_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/tests/unit/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          { configFile: false, presets: ['babel-preset-expo'], plugins: ['dynamic-import-node'] },
        ],
      },
      transformIgnorePatterns: ['/node_modules/(?!country-to-currency)'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
