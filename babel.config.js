const { PHONE_VARIABLE_NAMES } = require('./phone-env');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: PHONE_VARIABLE_NAMES },
    ],
  ],
  env: {
    // Bundles and loads only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
