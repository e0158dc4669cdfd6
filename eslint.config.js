const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');
const globals = require('globals');

const TESTS = ['**/*.test.*', 'tests/**', 'e2e/**', 'bench/**'];

// Each layer may import only those after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'stores', 'lib', 'core'];

const ownLayers = (names, message) => ({
    regex: `^(@/|(\\.\\./)+(src/)?)(${names.join('|')})(/|$)`,
    message,
});

const forbidImports = (files, patterns) => ({
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const layerRules = LAYERS.slice(1, -1).map((layer, index) =>
    forbidImports(
        [`src/${layer}/**`],
        [ownLayers(LAYERS.slice(0, index + 1), `Imports run ${LAYERS.join(' → ')}.`)],
    ),
);

const aboveCore = [...LAYERS.slice(0, -1), 'constants'];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'location', 'crypto'];
const NODE_GLOBALS = ['Buffer', '__dirname'];

module.exports = defineConfig([
    globalIgnores(['dist', 'data', 'android', 'ios', '.expo', '.cache', 'test-results']),
    expo,
    prettier,
    {
        // TypeScript checks these, many times faster.
        rules: {
            'import/namespace': 'off',
            'import/default': 'off',
            'import/export': 'off',
            'import/no-unresolved': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            '@typescript-eslint/consistent-type-imports': 'error',
        },
    },
    ...layerRules,
    forbidImports(
        ['src/core/**'],
        [
            ownLayers(aboveCore, 'The core imports only itself.'),
            {
                regex: '^(react|expo|@expo/|@react-native|@shopify/|node:)',
                allowTypeImports: true,
                message: 'The core is plain TypeScript: take platform parts as arguments.',
            },
        ],
    ),
    forbidImports(['server/**'], [ownLayers(aboveCore, 'The server imports only the core.')]),
    {
        files: ['src/**'],
        ignores: ['**/*.web.*', '**/web/**', ...TESTS],
        rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...NODE_GLOBALS] },
    },
    {
        files: ['*.js', '**/*.mjs', ...TESTS],
        languageOptions: { globals: { ...globals.node, ...globals.jest } },
        rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
    // Playwright's fixtures take a callback that is named `use`.
    {
        files: ['e2e/**', 'bench/**'],
        rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
    },
]);
