const path = require('node:path');

// Set here, because Jest's workers inherit the environment of this process.
process.env.TZ = 'UTC';

/** Packages that are published as ES modules or with JSX, as regular expressions. */
const UNCOMPILED_PACKAGES = [
  '.*react-native',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{mobile,server,packages,scripts}/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

function createNativeProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, presetOptions] = transform['\\.[jt]sx?$'];
  const babelTransform = [
    transformer,
    { ...presetOptions, configFile: path.join(__dirname, 'mobile/babel.config.js') },
  ];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/mobile/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      // Jest has no XMLHttpRequest; this build sends real requests to the test server.
      '^axios$': require.resolve('axios'),
      // Metro uses these sources too; the worklets in the compiled copies do not run.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/mobile/test/setup/native-setup.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  // With an empty cache, the first test of a file also compiles the screens that it opens.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
