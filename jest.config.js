const { readdirSync } = require('node:fs');
const { join } = require('node:path');

// tests/fakes/<package>.ts stands in for that package.
const FAKES = join(__dirname, 'tests/fakes');
const fakedPackages = Object.fromEntries(
    readdirSync(FAKES, { recursive: true })
        .filter((file) => /\.tsx?$/.test(file) && !file.startsWith('native'))
        .map((file) => [`^${file.replace(/\.tsx?$/, '')}$`, join(FAKES, file)]),
);

const UNCOMPILED = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@sentry',
    '@shopify',
    'nitro-core',
    'pptxgenjs',
];

const shared = {
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testEnvironment: '<rootDir>/tests/support/skiaEnvironment.js',
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED.join('|')}))`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};

const phone = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/src/core/'],
    moduleNameMapper: {
        ...fakedPackages,
        // Phones get its source, whose callbacks Babel turns into worklets.
        '^react-native-draggable-flatlist$':
            '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
        // Their built files are ES modules, which Jest would refuse to require.
        '^(react-native-(?:reanimated|worklets))(?:/mock)?$':
            '<rootDir>/node_modules/$1/src/index.ts',
        ...shared.moduleNameMapper,
    },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.ts'],
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        { ...shared, displayName: 'core', testMatch: ['<rootDir>/src/core/**/*.test.ts'] },
        phone('ios'),
        phone('android'),
    ],
};
