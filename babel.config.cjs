module.exports = (api) => {
  api.cache(true);
  // Paper's plugin keeps the components that we don't use out of the bundle.
  return { presets: ['babel-preset-expo'], plugins: ['react-native-paper/babel'] };
};
