/** Name prefixes of the packages that publish ES modules, JSX or Flow. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  '@shopify/flash-list',
];

const createProject = (platform) => {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/native'],
    testMatch: ['**/*.test.ts?(x)'],
    // The Markdown rules have no platform-specific code, so one platform renders all topics.
    testPathIgnorePatterns: platform === 'ios' ? [] : ['topics.test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/native/support/setup.ts',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '\\.css$': '<rootDir>/test/native/support/empty-module.ts',
    },
    transform: {
      // The preset's options, plus a plugin for `import()`, which Jest's CommonJS runtime lacks.
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
};

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
