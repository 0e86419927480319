const SUPPORT_DIRECTORY = `${__dirname}/test/phone/support`;
const BABEL_PATTERN = '\\.[jt]sx?$';

/** Packages that need no Babel plugin. esbuild compiles them much faster. */
const ESBUILD_PACKAGES = [
  '@react-native-firebase',
  '@reduxjs',
  'bwip-js',
  'expo-router',
  'immer',
  'p-queue',
  'p-timeout',
  'react-native-(?!gesture-handler/.*ReanimatedSwipeable)',
  'react-redux',
].join('|');

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform[BABEL_PATTERN];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testEnvironment: `${SUPPORT_DIRECTORY}/environment.js`,
    setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup', `${SUPPORT_DIRECTORY}/mock-native-modules.ts`],
    // These resolve as in Metro.
    moduleNameMapper: {
      // Exported for `import` only.
      '^bwip-js/generic$': '<rootDir>/node_modules/bwip-js/dist/bwip-js-gen.mjs',
      // The CommonJS build cannot be compiled to worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES}).*\\.m?[jt]sx?$`]: `${SUPPORT_DIRECTORY}/esbuild-transformer.js`,
      [BABEL_PATTERN]: ['babel-jest', { ...babelOptions, plugins: [`${SUPPORT_DIRECTORY}/metro-syntax-plugin.js`] }],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESBUILD_PACKAGES}|`),
    ),
  };
}

/** Runs the production entry point as an Android and as an iOS app. Vitest runs the unit tests. */
module.exports = {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: 2,
  testTimeout: 180_000,
};
