module.exports = (api) => {
  // Paper's plugin leaves the components that the app does not use out of the bundle.
  const plugins = api.env('production') ? ['react-native-paper/babel'] : [];
  return { presets: ['babel-preset-expo'], plugins };
};
