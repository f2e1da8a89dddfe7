const project = (platform) => {
  const { transformIgnorePatterns, watchPlugins: _unused, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    transform: { ...preset.transform, '\\.([jt]sx?|mjs)$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup', '<rootDir>/testing/native-parts.ts'],
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/$1' },
    // Many packages ship only ES modules, so all but the large CommonJS ones are compiled.
    transformIgnorePatterns: [
      '/node_modules/(better-sqlite3|react|react-test-renderer|zod|date-fns|@babel|@e965|jest-[^e][^/]*)/',
      ...transformIgnorePatterns.slice(1),
    ],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
