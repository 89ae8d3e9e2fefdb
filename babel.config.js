const { PHONE_VARIABLE_NAMES } = require('./phone-env');

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: PHONE_VARIABLE_NAMES },
    ],
  ],
};
