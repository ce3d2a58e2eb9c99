const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
  '@gorhom',
  '@sentry',
  'rbush',
  'quickselect',
  'p-limit',
  'yocto-queue',
];

const project = (platform) => {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          caller: { name: 'metro', bundler: 'metro', platform },
          configFile: `${__dirname}/babel.config.js`,
          // Metro handles import() itself, and Jest does not.
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED.join('|')})`,
      'react-native-reanimated/plugin',
      '@react-native/babel-preset',
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      '^#default-font/(.*)$': '@mathjax/mathjax-tex-font/js/$1',
      '^expo-sqlite$': '<rootDir>/src/testing/expoSqlite.ts',
      '^expo-file-system$': '<rootDir>/src/testing/expoFileSystem.ts',
      '^react-native-zip-archive$': '<rootDir>/src/testing/zipArchive.ts',
    },
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
