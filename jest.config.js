const longRuns = process.env.FULL_RUN ? [] : ['\\.full\\.test\\.'];

const common = {
  roots: ['<rootDir>/tests'],
  testPathIgnorePatterns: longRuns,
  moduleNameMapper: {
    '^expo-localization$': '<rootDir>/tests/support/locales.ts',
    '^@/(.*)$': '<rootDir>/$1',
  },
};

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...common, displayName: 'unit', testMatch: ['<rootDir>/tests/unit/**/*.test.ts'] },
    phone('ios'),
    phone('android'),
  ],
};
