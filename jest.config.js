/** Packages that ship as ES modules or TypeScript, by the start of their name. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
];

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['components', 'hooks', 'services/client'].map((folder) => `<rootDir>/${folder}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/app-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  })),
};
