const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const FEATURES = path.join(__dirname, '../src/features');

/** A feature imports, and reads the state of, only those on earlier lines. */
const RANKS = [
  ['settings'],
  ['books'],
  ['sharing'],
  ['annotations'],
  ['metadata'],
  ['importing'],
  ['cloud'],
  ['storage', 'reader'],
  ['library'],
];

/** The keys that a feature's slices add to RootState. */
function slicesOf(feature) {
  const folder = path.join(FEATURES, feature);
  return readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith('.ts'))
    .flatMap((name) => {
      const source = readFileSync(path.join(folder, name), 'utf8');
      return /interface RootState \{[^]*?\n {2}\}/.exec(source)?.[0].match(/(?<=^ {4})\w+(?=:)/gm) ?? [];
    });
}

/** Each feature, with the features and the slices that are out of its reach. */
module.exports = readdirSync(FEATURES).map((feature) => {
  const rank = RANKS.findIndex((peers) => peers.includes(feature));
  if (rank < 0) throw new Error(`Give the feature "${feature}" its place in scripts/featureOrder.js.`);
  const barred = RANKS.slice(rank)
    .flat()
    .filter((other) => other !== feature);
  return { feature, barred, barredSlices: barred.flatMap(slicesOf) };
});
