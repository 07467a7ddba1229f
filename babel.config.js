module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
    // A package's modules load on first use, so Jest does not compile all that its index exports.
    test: {
      include: /node_modules/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  },
};
