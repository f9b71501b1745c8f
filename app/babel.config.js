const HOST_NAME_PATTERN = /^[a-z\d-]+(\.[a-z\d-]+)+$/;

module.exports = (api) => {
  const serverHost = process.env.TUITION_SERVER_HOST ?? '';
  if (api.env('production') && !HOST_NAME_PATTERN.test(serverHost)) {
    throw new Error(
      `A release build needs TUITION_SERVER_HOST, a host name such as app.sunrise.example. Got "${serverHost}". See docs/phones.md.`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      '@babel/plugin-transform-class-static-block',
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', { include: ['TUITION_SERVER_HOST'] }],
      // The worklets plugin must be the last one.
      'react-native-worklets/plugin',
    ],
  };
};
