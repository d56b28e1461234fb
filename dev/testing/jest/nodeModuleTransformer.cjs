// Backend modules and their test helpers need Node's module resolution, not React Native's. An
// import of one therefore resolves to the module as tsx loads it, once for each Jest worker.
module.exports = {
  process: () => ({ code: 'module.exports = requireInNode(__filename);' }),
};
