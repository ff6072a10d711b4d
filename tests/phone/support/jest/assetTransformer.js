const { createHash } = require('node:crypto');

/** As in Metro, an asset is a number. `bundledAssets` leads from it to the file. */
module.exports = {
  process: (_source, file) => ({
    code: `module.exports = globalThis.bundledAssets.push(${JSON.stringify(file)});`,
  }),
  getCacheKey: (_source, file) => createHash('sha256').update(file).digest('hex'),
};
