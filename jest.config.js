/** Packages that ship ES modules or JSX, which Jest must compile first. */
const COMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@exodus/bytes',
  'uuid',
  'fontkit',
  'dfa',
  'unicode-properties',
  'unicode-trie',
  'image-meta',
  'fast-png',
  'iobuffer',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/test', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/test/browser/'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!${COMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    // The phone loads the sheet library from its source too.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // The Node build of this file uses import.meta, which Jest cannot load.
    '^#binary-trie$':
      '<rootDir>/node_modules/unicode-properties/binaryTrie.browser.js',
  },
  // The first render of a cold run compiles the whole app.
  testTimeout: 180_000,
};
