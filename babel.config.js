module.exports = {
  // nativewind/babel adds the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod uses `export * as`.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    production: { plugins: ['./scripts/inlineReadingUrl.js'] },
  },
};
