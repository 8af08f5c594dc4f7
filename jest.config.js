const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship only ES modules or TypeScript, beyond those that jest-expo transforms. */
const untranspiledPackages = [
  'd3-',
  'internmap',
  'supercluster',
  'kdbush',
  '@turf',
  'point-in-polygon-hao',
  'robust-predicates',
  'phosphor-react-native',
  '@shopify/flash-list',
];
const [nodeModulesPattern, ...otherIgnorePatterns] = transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpJest.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
      ...otherIgnorePatterns,
    ],
  };
}

// Logic tests (.ts) do not depend on the platform, so only component tests (.tsx) run twice.
module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
