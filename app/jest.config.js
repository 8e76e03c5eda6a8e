// Code in these directories imports nothing from React Native, so it needs no platform preset.
const NODE_DIRECTORIES = [
  'src/api',
  'src/constants',
  'src/db',
  'src/documents',
  'src/domain',
  'src/importers',
  'src/locales',
  'src/session',
  'src/sync',
  'test',
];

// Packages that publish ES modules, JSX or Flow, which Jest must compile.
const NATIVE_SOURCE_PACKAGES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'fast-check',
  'pure-rand',
  'react-native',
  'read-excel-file',
  'standard-navigation',
  'uuid',
];

const nodeProject = {
  displayName: 'node',
  rootDir: __dirname,
  testEnvironment: 'node',
  testMatch: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
  transform: {
    '\\.js$': [
      'babel-jest',
      {
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!fast-check/|pure-rand/|read-excel-file/|uuid/)'],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/mockNativeModules.js'],
    testMatch: ['<rootDir>/{src,dev}/**/*.test.js'],
    testPathIgnorePatterns: NODE_DIRECTORIES.map((directory) => `<rootDir>/${directory}/`),
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_SOURCE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first render in a file compiles its modules when the cache is cold.
  testTimeout: 120_000,
  // The default leaves one core idle, which on two cores means no parallelism.
  maxWorkers: '100%',
  // A worker retains each rendered test file's module registry.
  workerIdleMemoryLimit: '1500MB',
};
