const expoPreset = require('jest-expo/jest-preset');

// A zone whose evening is already the next day in UTC, so that a slip between local time and the league's day shows.
process.env.TZ = 'America/Los_Angeles';

const transform = { '\\.m?[jt]sx?$': expoPreset.transform['\\.[jt]sx?$'] };

const PACKAGES_TO_TRANSFORM = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'standard-navigation',
    '@shopify/flash-list',
    '@reduxjs/toolkit',
    'react-redux',
    'immer',
    'uuid',
    'd3-',
];

module.exports = {
    maxWorkers: 2,
    testTimeout: 60_000,
    projects: [
        {
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['**/__tests__/*.test.ts'],
            transform,
        },
        {
            displayName: 'screens',
            preset: 'jest-expo',
            testMatch: ['**/__tests__/*.test.tsx'],
            transform,
            transformIgnorePatterns: [
                `/node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')}))`,
                ...expoPreset.transformIgnorePatterns.slice(1),
            ],
            // As Metro does. The package's compiled copy has lost some of its worklets.
            moduleNameMapper: {
                '^react-native-gesture-handler/ReanimatedSwipeable$':
                    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
            },
            setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
        },
    ],
};
