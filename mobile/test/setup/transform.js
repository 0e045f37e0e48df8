const { join } = require('node:path');
const babelJest = require('babel-jest');

const compiled = new Map();

// Each test file would parse the libraries' maps anew, for stack frames that nobody reads.
const withoutSourceMap = ({ code }) => ({ code: code.replace(/\n\/\/# sourceMappingURL=.*$/, '') });

/**
 * Babel as Metro runs it. Outside a release, the platform only fills in EXPO_OS, so a file without that
 * name is compiled once for both presets.
 */
exports.createTransformer = ({ platform }) => {
  const babel = babelJest.createTransformer({
    configFile: join(__dirname, '../../babel.config.js'),
    caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
  });
  function process(source, path, options) {
    const key = [path, source.includes('EXPO_OS') && platform, source].join();
    if (!compiled.has(key)) {
      const result = babel.process(source, path, options);
      compiled.set(key, path.includes('/node_modules/') ? withoutSourceMap(result) : result);
    }
    return compiled.get(key);
  }
  return { ...babel, process };
};
