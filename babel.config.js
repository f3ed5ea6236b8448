module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { web: { worklets: false, reanimated: false } }]],
    // The preset passes no options to this plugin. These omit each worklet's source text, which
    // only a phone's UI thread needs.
    plugins: isWeb
      ? [
          [
            'react-native-worklets/plugin',
            { omitNativeOnlyData: true, substituteWebPlatformChecks: true },
          ],
        ]
      : [],
    env: {
      production: { plugins: ['react-native-paper/babel'] },
      // Jest runs CommonJS, where `import()` is unavailable.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
