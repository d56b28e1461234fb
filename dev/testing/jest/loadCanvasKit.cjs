const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// CanvasKit checks its arguments with instanceof, so it must load in the test's own realm.
module.exports = async () => {
  globalThis.CanvasKit = await initializeCanvasKit();
};
