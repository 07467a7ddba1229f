// Exports the preview once, before any test competes for the processor.
const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = async () => {
  const { servePreview } = requireTypeScript('../../dev/browser/exported-preview.ts', __filename);
  globalThis.servedPreview = await servePreview();
  process.env.FOYER_PREVIEW_URL = globalThis.servedPreview.url;
};
