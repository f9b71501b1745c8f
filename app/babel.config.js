module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be the last one.
    'react-native-worklets/plugin',
  ],
};
