module.exports = (api) => ({
  presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  // Metro handles import() by itself, and Jest does not.
  plugins: api.env('test') ? ['dynamic-import-node'] : [],
});
