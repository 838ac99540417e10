// A folder may import from its own layer and from those after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks', 'theme'],
  ['store'],
  ['platform'],
  ['services'],
  ['config'],
  ['types', 'constants', 'utils'],
];
const FIRST_PURE_LAYER = 5;

const foldersBefore = (layer) =>
  LAYERS.slice(0, layer)
    .flat()
    .flatMap((folder) => [`@/${folder}`, `../**/${folder}/**`]);

const restrictImports = (layer) => [
  'error',
  {
    patterns: [
      {
        group: ['@/App', ...foldersBefore(layer)],
        message: 'Imports run down the layers only.',
      },
      ...(layer >= FIRST_PURE_LAYER
        ? [
            {
              group: ['react', 'react-native*', '@react-native*'],
              message: 'Rules and content know no React or device.',
            },
          ]
        : []),
    ],
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'dist', 'coverage'],
  env: { es2022: true },
  rules: {
    'no-console': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector: 'JSXOpeningElement[name.name!="Text"] > [name.name="aria-live"]',
        message: 'Phones speak a change only for aria-live on the app’s own Text.',
      },
    ],
    'no-void': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    ...LAYERS.map((folders, layer) => ({
      files: folders.map((folder) => `src/${folder}/**`),
      excludedFiles: '**/__tests__/**',
      rules: { 'no-restricted-imports': restrictImports(layer) },
    })),
    {
      files: ['server/**', 'scripts/**'],
      rules: { 'no-restricted-imports': restrictImports(FIRST_PURE_LAYER) },
    },
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', 'test/**', '*.config.js'],
      env: { node: true },
      rules: { 'no-console': 'off' },
    },
    {
      files: ['*.web.ts', '*.web.tsx', 'web/**', 'e2e/**', 'bench/**'],
      env: { browser: true },
    },
    { files: ['test/**', 'e2e/**', '__mocks__/**'], env: { jest: true } },
  ],
};
