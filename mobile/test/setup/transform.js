const { join } = require('node:path');
const babelJest = require('babel-jest');

const compiled = new Map();

const isLibrary = (path) => path.includes('/node_modules/');

// Each test file would parse the libraries' maps anew, for stack frames that nobody reads.
const withoutSourceMap = ({ code }) => ({ code: code.replace(/\n\/\/# sourceMappingURL=.*$/, '') });

/**
 * Babel as Metro runs it. Outside a release, the platform only fills in EXPO_OS, so a file without that
 * name is compiled once for both presets.
 */
exports.createTransformer = ({ platform }) => {
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true };
  const [forApp, forLibraries] = [false, true].map((isNodeModule) =>
    babelJest.createTransformer({
      configFile: join(__dirname, '../../babel.config.js'),
      // The React Compiler leaves libraries alone only if it is told which they are.
      caller: { ...caller, isNodeModule },
    }),
  );
  const compile = (source, path, options) =>
    isLibrary(path)
      ? withoutSourceMap(forLibraries.process(source, path, options))
      : forApp.process(source, path, options);

  return {
    canInstrument: true,
    getCacheKey: (source, path, options) =>
      (isLibrary(path) ? forLibraries : forApp).getCacheKey(source, path, options),
    process(source, path, options) {
      const key = [path, source.includes('EXPO_OS') && platform, source].join();
      if (!compiled.has(key)) compiled.set(key, compile(source, path, options));
      return compiled.get(key);
    },
  };
};
