const { existsSync } = require('node:fs');
const path = require('node:path');

/**
 * Sends `@/adapters/x` to `dev/adapters/x` where such a stand-in exists.
 * A stand-in that imports `@/adapters/x` gets the production one, so it can wrap it.
 */
exports.chooseAdapter = (name, importer, platform) => {
  if (!name.startsWith('@/adapters/') || importer.startsWith(__dirname + path.sep)) return name;
  const standIn = path.join(__dirname, name.slice('@/'.length));
  return ['.ts', '.tsx', `.${platform}.ts`].some((ending) => existsSync(standIn + ending)) ? standIn : name;
};
