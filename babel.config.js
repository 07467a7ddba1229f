module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // A package's modules load on first use, so Jest does not compile all that its index exports.
    test: {
      include: /node_modules/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  },
};
