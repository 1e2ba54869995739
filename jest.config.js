const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.ts$': '@swc/jest' },
  modulePathIgnorePatterns: ['<rootDir>/(backend|mobile|dev/[a-z]+)/dist/'],
};

/** Libraries that publish Flow, JSX or ES modules only. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify',
  '@tanstack',
  'uuid',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch: [
      '<rootDir>/mobile/src/**/*.test.tsx',
      '<rootDir>/mobile/src/services/native/*.test.ts',
    ],
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    resolver: '<rootDir>/mobile/src/testing/resolveModule.js',
    transform: {
      '^.+\\.(js|ts|tsx)$': [
        'babel-jest',
        { configFile: require.resolve('./mobile/babel.config') },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/mobile/src/testing/setupTests.js'],
  };
}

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
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
