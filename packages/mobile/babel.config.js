module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The plugin writes in every variable that a file names, so libraries
      // are kept from it.
      test: ['./index.js', './dev/phone.js'],
      plugins: ['transform-inline-environment-variables'],
    },
  ],
};
