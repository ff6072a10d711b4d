const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest');

const ROOT = path.resolve(__dirname, '../../../..');
const CACHE = path.join(ROOT, '.cache/babel');
const sha = (...parts) => parts.reduce((hash, part) => hash.update(part), createHash('sha1')).digest('hex');
const TOOLS = sha(
  ...['package-lock.json', 'babel.config.js'].map((name) => fs.readFileSync(path.join(ROOT, name))),
);

/** Jest would compile each file once for each platform, though only those that name it come out different. */
exports.createTransformer = ({ caller }) => {
  const babel = babelJest.createTransformer({ caller });
  const getCacheKey = (source, file) =>
    sha(TOOLS, file, source, source.includes('EXPO_OS') ? caller.platform : '');
  return {
    getCacheKey,
    process(source, file, options) {
      const cached = path.join(CACHE, getCacheKey(source, file));
      if (fs.existsSync(cached)) return JSON.parse(fs.readFileSync(cached, 'utf8'));
      const result = babel.process(source, file, options);
      fs.mkdirSync(CACHE, { recursive: true });
      fs.writeFileSync(`${cached}.${process.pid}`, JSON.stringify(result));
      fs.renameSync(`${cached}.${process.pid}`, cached);
      return result;
    },
  };
};
