module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Zod has `export * as`, which the preset leaves alone. The worklets plugin has to come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
