module.exports = api => {
  if (
    api.env('production') &&
    !process.env.MINTGAUGE_API_URL?.startsWith('https://')
  ) {
    throw new Error(
      `A release bundle needs MINTGAUGE_API_URL set to the API's https address, received ${process.env.MINTGAUGE_API_URL}`,
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: ['MINTGAUGE_API_URL']},
      ],
      // zod 4 uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
