// Compiles Node tests with esbuild, like `tsx` and the server's build.
const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

module.exports = {
  process(sourceText, sourcePath) {
    return transformSync(sourceText, {
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(sourcePath).href) },
      sourcefile: sourcePath,
      sourcemap: 'both',
    });
  },
};
