module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  env: {
    // A phone's log can be read over USB, so a release writes nothing to it.
    production: { plugins: ['transform-remove-console'] },
  },
};
