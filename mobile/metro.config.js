const { getDefaultConfig } = require('expo/metro-config');

// Xcode and Gradle bundle a release with this command. No computer serves it, and phones refuse plain HTTP.
const isForRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isForRelease && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
  throw new Error(
    "A release needs the server's https:// address as EXPO_PUBLIC_API_URL, in mobile/.env.production",
  );
}

const config = getDefaultConfig(__dirname);

// Metro caches files with the EXPO_PUBLIC_ settings written in, so a changed setting needs a new cache.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify(settings.sort());

if (process.env.COMPILE_PHONES_TOGETHER)
  config.transformerPath = require.resolve('./test/setup/metroTransformer');

module.exports = config;
