module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // A module loads on first use, so a suite compiles and runs only what it renders.
    // Test code loads eagerly, since it registers hooks.
    test: {
      exclude: ['./tests', /\.test\.tsx$/],
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  },
};
