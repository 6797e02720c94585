// Tests run in plain Node. Screens are tested in Chromium by Playwright.
const sharedConfig = {
  testEnvironment: 'node',
  setupFiles: ['<rootDir>/test/support/configure-fast-check.ts'],
  modulePathIgnorePatterns: ['/third_party/', '<rootDir>/build/'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          ['@babel/preset-react', { runtime: 'automatic' }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,bench,scripts,test}/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/(runtime|crash|models)/'],
    },
  ],
};
