module.exports = (api) => {
  const forWeb = api.caller((caller) => caller?.platform === 'web');
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    plugins: [
      // A browser runs a worklet as it is, and needs no second copy of it as text.
      ...(forWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : []),
      // Metro handles import() by itself, and Jest does not.
      ...(api.env('test') ? ['dynamic-import-node'] : []),
    ],
  };
};
