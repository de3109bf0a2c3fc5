const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'ky/',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,test}/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/test/setup/resolver.js',
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/setup/emptyModule.js',
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackages.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/nativeModules.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/server/buildDevServer.ts',
  testTimeout: 120_000,
  // A worker otherwise grows to 3 GB, and then takes longer to exit than Jest allows.
  workerIdleMemoryLimit: '700MB',
};
