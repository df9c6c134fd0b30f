// Compiles with Sucrase where it can, and otherwise with babel-jest and one cache for both platforms. Jest's own
// cache is per project, so Babel would compile every file twice.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { extname, join } = require('node:path');
const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const babelJest = require('babel-jest');
const sucrase = require('sucrase');

const hashInputs = createCacheKeyFunction([__filename, 'babel.config.json', 'package-lock.json']);

// The only thing that babel-preset-expo compiles differently for each platform, outside production builds.
const PLATFORM_VARIABLE = 'EXPO_OS';

// Flow syntax, native component specs, Expo's inlined variables, mocks to hoist, and JSON imports.
const BABEL_ONLY_SOURCE = /@flow|codegenNative|EXPO_|jest\.mock|\.json'/;
// Reanimated's hooks read the closures that its Babel plugin adds to their callers.
const WORKLET_SOURCE = /worklet|reanimated/;
const WORKLET_RUNTIME_PATH = /react-native-(worklets|gesture-handler|screens|reanimated(?!.lib.module.hook))/;

const needsBabel = (source, path) =>
  BABEL_ONLY_SOURCE.test(source) || (WORKLET_SOURCE.test(source) && !WORKLET_RUNTIME_PATH.test(path));

const SUCRASE_TRANSFORMS = { '.js': ['jsx'], '.ts': ['typescript'], '.tsx': ['typescript', 'jsx'] };

/** Converts imports, JSX and TypeScript, many times faster than Babel does. */
const convertSyntax = (source, path) =>
  sucrase.transform(source, {
    transforms: ['imports', ...SUCRASE_TRANSFORMS[extname(path)]],
    jsxRuntime: 'automatic',
    production: true,
    disableESTransforms: true,
  });

exports.createTransformer = ({ platform }) => {
  // The caller that Metro reports for a phone.
  const babel = babelJest.createTransformer({
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  });

  function getCacheKey(source, path, { config, instrument }) {
    const configString = source.includes(PLATFORM_VARIABLE) ? platform : '';
    return hashInputs(source + configString, path, { config, instrument });
  }

  function process(source, path, options) {
    if (!needsBabel(source, path)) return convertSyntax(source, path);

    const directory = join(options.config.cacheDirectory, 'both-platforms');
    const cachePath = join(directory, getCacheKey(source, path, options));
    if (existsSync(cachePath)) return JSON.parse(readFileSync(cachePath, 'utf8'));

    const result = babel.process(source, path, options);
    mkdirSync(directory, { recursive: true });
    // Renamed into place, so that another worker never reads half a file.
    const draftPath = `${cachePath}.${globalThis.process.pid}`;
    writeFileSync(draftPath, JSON.stringify(result));
    renameSync(draftPath, cachePath);
    return result;
  }

  return { canInstrument: true, getCacheKey, process };
};
