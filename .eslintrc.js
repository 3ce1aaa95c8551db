/** For each directory under src/, the other directories that it may import. */
const UI_FOUNDATION = ['hooks', 'theme', 'assets', 'constants', 'domain'];
const ALLOWED_IMPORTS = {
  app: [
    'navigation',
    'screens',
    'components',
    'state',
    'services',
    ...UI_FOUNDATION,
  ],
  navigation: ['screens', 'components', 'state', ...UI_FOUNDATION],
  screens: ['components', 'state', 'services', ...UI_FOUNDATION],
  components: ['state', ...UI_FOUNDATION],
  hooks: ['state', 'theme', 'constants', 'domain'],
  theme: ['domain'],
  state: ['services', 'constants', 'domain'],
  services: ['constants', 'domain'],
  infrastructure: ['constants', 'domain'],
  constants: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowed]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowed].map(directory => `./${directory}`),
  message: `src/${layer} may import only: ${allowed.join(', ') || 'itself'}.`,
}));

const RESTRICTED_PACKAGES = [
  {
    name: 'react-native',
    importNames: ['Alert'],
    message: 'Use useConfirmation or useShowToast.',
  },
  {
    name: 'lucide-react-native',
    message: 'The root import bundles every icon. Use the Icon component.',
  },
];

const ADAPTER_PACKAGES = {
  group: [
    '@dr.pogodin/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-haptic-feedback',
    'react-native-webview',
  ],
  message: 'Native libraries are imported only by src/infrastructure.',
};

const REACT_PACKAGES = {
  group: ['react', 'react-native', 'react-native-*', '@react-navigation/*'],
  message: 'src/domain and src/services import neither React nor React Native.',
};

const UNAVAILABLE_GLOBALS = [
  {
    name: 'URL',
    message: "React Native's URL does not conform. Use whatwg-url-minimum.",
  },
  { name: 'fetch', message: 'fetch buffers the entire body. Use HttpClient.' },
  ...[
    'TextDecoder',
    'structuredClone',
    'crypto',
    'Buffer',
    'process',
    'window',
    'document',
    '__DEV__',
  ].map(name => ({
    name,
    message: 'src/ runs unchanged on Hermes, in every build type.',
  })),
];

module.exports = {
  root: true,
  extends: ['@react-native'],
  plugins: ['import'],
  ignorePatterns: ['.data/', 'android/', 'ios/', 'test-results/', '!.*.js'],
  env: { es2022: true },
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          { target: ['./src', './index.js'], from: ['./dev', './test'] },
          { target: './dev', from: './src/infrastructure' },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'dev/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**'],
      extends: ['plugin:react-native-a11y/basic'],
      rules: {
        // Hints are given only where a label does not describe the result.
        'react-native-a11y/has-accessibility-hint': 'off',
        'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
        'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/infrastructure/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: RESTRICTED_PACKAGES, patterns: [ADAPTER_PACKAGES] },
        ],
      },
    },
    {
      files: ['src/domain/**', 'src/services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [ADAPTER_PACKAGES, REACT_PACKAGES] },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
            message: 'Use a colour token from src/theme.',
          },
        ],
      },
    },
    { files: ['dev/**', 'test/**'], env: { node: true, browser: true } },
    { files: ['test/**'], env: { jest: true } },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
  ],
};
