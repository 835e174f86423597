const ES_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  'standard-navigation',
  'lucide-react-native',
  '@rapideditor',
  '@scure',
  'nanoevents',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  maxWorkers: 2,
  testTimeout: 120_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULES.join('|')})/)`],
};
