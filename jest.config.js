/** Packages that are published as ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  '@wuba',
  'burnt',
  'echarts',
  'expo',
  'fast-check',
  'lucide-react-native',
  'pure-rand',
  'react-native',
  'standard-navigation',
  'uuid',
  'zrender',
];

function createTransformOptions(platform) {
  // supportsReactCompiler makes the tests run the components as the phone's bundle has them.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const transformer = ['babel-jest', { presets: ['babel-preset-expo'], caller }];
  return {
    transform: { '\\.[jt]sx?$': transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

function createPhoneProject(platform) {
  return {
    ...createTransformOptions(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-phone.ts'],
  };
}

module.exports = {
  // The first screen test of a run also transforms the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...createTransformOptions('ios'),
      displayName: 'pure',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
