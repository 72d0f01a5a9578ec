const esModulesOnly = ['@exodus/bytes', 'cookie', 'jose'];
const untranspiledNative = [
  '@?react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  'react-error-boundary',
];
const transformOnly = packages => [`/node_modules/(?!(${packages.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      modulePathIgnorePatterns: ['<rootDir>/server/dist/'],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: transformOnly(esModulesOnly),
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      modulePathIgnorePatterns: ['<rootDir>/server/dist/'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      transformIgnorePatterns: transformOnly([...esModulesOnly, ...untranspiledNative]),
    },
  ],
};
