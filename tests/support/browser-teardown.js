module.exports = () => globalThis.servedPreview.stop();
