const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
  modulePathIgnorePatterns: ['<rootDir>/(backend|mobile|dev/[a-z]+)/dist/'],
};

module.exports = {
  projects: [
    { ...nodeProject, displayName: 'packages', testMatch: ['<rootDir>/packages/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'app-logic',
      testMatch: ['<rootDir>/mobile/src/**/*.test.ts'],
      testPathIgnorePatterns: ['/services/native/'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/backend/**/*.test.ts'],
      setupFiles: ['<rootDir>/dev/setEmulatorVariables.ts'],
      setupFilesAfterEnv: ['<rootDir>/backend/src/testing/setupTests.ts'],
    },
  ],
};
