// Tests run in plain Node. Screens are tested in Chromium by Playwright.
module.exports = {
  testEnvironment: 'node',
  testTimeout: 60_000,
  testMatch: ['<rootDir>/{src,dev,bench,scripts,test}/**/*.test.{ts,tsx}'],
  // These load the native addon, which needs Node's own test runner.
  testPathIgnorePatterns: ['<rootDir>/test/(runtime|crash)/'],
  modulePathIgnorePatterns: ['/third_party/', '<rootDir>/build/'],
  setupFiles: ['<rootDir>/test/support/configure-fast-check.ts'],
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
