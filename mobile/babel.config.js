module.exports = (api) => {
  // Paper's plugin leaves the components that the app does not use out of the bundle.
  const plugins = api.env('production')
    ? [['react-native-paper/babel', { mappings: require.resolve('./paper-mappings') }]]
    : [];
  // Jest runs CommonJS, which has no `import()`.
  if (api.env('test')) plugins.push('@babel/plugin-transform-dynamic-import');
  return { presets: ['babel-preset-expo'], plugins };
};
