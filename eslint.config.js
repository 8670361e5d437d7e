const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/__tests__/**', 'test/**'];

const NO_DEV = { group: ['**/dev/**', '**/test/**'], message: 'Only tests and scripts import dev/ and test/.' };
const NO_BARRELS = {
    regex: '^(date-fns|@expo/vector-icons|@expo-google-fonts/[^/]+)$',
    message: 'Import the one function, icon set or font by its path, or the bundle takes them all.',
};
const NO_REACT = { regex: '^(react|expo|@expo|@react-native)', message: 'This code also runs in plain Node.' };
const NO_SCREENS = { group: ['**/components/**', '**/hooks/**', '**/styles/**'], message: 'Data moves one way, to the screens.' };
const NO_STATE = { group: ['**/state/**'], message: 'Data moves one way, to the state.' };
const NO_ADAPTERS = {
    group: ['**/services/**', '**/modules/**', 'axios', 'expo-network', 'expo-secure-store', '@react-native-async-storage/*'],
    allowTypeImports: true,
    message: 'An entry makes the services and hands them in.',
};

const CLOCK_READS = [
    "NewExpression[callee.name='Date'][arguments.length=0]",
    "MemberExpression[object.name='Date'][property.name='now']",
];
const MISSING_FROM_HERMES = [{ property: 'toSorted' }, { object: 'Intl', property: 'RelativeTimeFormat' }, { property: 'groupBy' }];

function layer(files, ...patterns) {
    return {
        files,
        ignores: TESTS,
        rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV, NO_BARRELS, ...patterns] }] },
    };
}

module.exports = defineConfig([
    globalIgnores(['build', 'ios', 'android', '**/.expo', '**/expo-env.d.ts']),
    expo,
    { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        extends: [typescript.configs.recommended],
        languageOptions: { parserOptions: { projectService: true } },
        rules: {
            '@typescript-eslint/consistent-type-imports': 'error',
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-floating-promises': 'error',
            '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        files: ['app/**', 'src/**'],
        ignores: TESTS,
        rules: {
            'no-restricted-syntax': [
                'error',
                ...CLOCK_READS.map((selector) => ({ selector, message: 'Only services.now reads the clock.' })),
            ],
            'no-restricted-properties': [
                'error',
                ...MISSING_FROM_HERMES.map((name) => ({ ...name, message: 'Hermes has lacked it.' })),
            ],
        },
    },
    layer(['index.tsx', 'modules/**']),
    layer(['app/**', 'src/**'], NO_ADAPTERS),
    layer(['src/services/**'], NO_SCREENS, NO_STATE),
    layer(['src/services/{mlb,openMeteo,storage}/**', 'src/services/*.ts'], NO_SCREENS, NO_STATE, NO_REACT),
    layer(['src/state/**'], NO_SCREENS, NO_ADAPTERS, NO_REACT),
    layer(['src/domain/**'], NO_SCREENS, NO_STATE, NO_REACT, { ...NO_ADAPTERS, allowTypeImports: false }),
]);
