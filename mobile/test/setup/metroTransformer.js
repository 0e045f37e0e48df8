const { unstable_transformerPath: expoTransformerPath } = require('expo/metro-config');

const expoTransformer = require(expoTransformerPath);

// Between iOS and Android, Babel changes only Platform.OS, Platform.select and EXPO_OS.
const NAMES_A_PLATFORM = /Platform|EXPO_OS/;

const compiled = new Map();

/**
 * Expo's transformer for `npm test`, which compiles a file that names no platform once for both phones.
 * The bundles come out the same, byte for byte. `npm run test:long` exports without it.
 */
async function transform(config, projectRoot, path, source, options) {
  const platform = options.type === 'asset' || NAMES_A_PLATFORM.test(source) ? options.platform : 'phone';
  const key = JSON.stringify([path, { ...options, platform }]);
  if (!compiled.has(key))
    compiled.set(key, expoTransformer.transform(config, projectRoot, path, source, options));
  return structuredClone(await compiled.get(key));
}

module.exports = { ...expoTransformer, transform };
