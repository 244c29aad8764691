module.exports = {
  displayName: 'server',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.ts'],
  // The root Babel configuration targets Hermes, and rewrites regular expressions.
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  setupFiles: ['./test/support/seedPropertyTests.ts'],
  globalSetup: './test/support/buildServer.ts',
};
