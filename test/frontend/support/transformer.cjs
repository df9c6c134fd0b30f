// babel-jest with one cache for both platforms. Jest's own cache is per project, so it would compile every file twice.
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { default: createCacheKeyFunction } = require('@jest/create-cache-key-function');
const babelJest = require('babel-jest');
const sucrase = require('sucrase');

const hashInputs = createCacheKeyFunction([__filename, 'babel.config.json', 'package-lock.json']);

// The only thing that babel-preset-expo compiles differently for each platform, outside production builds.
const PLATFORM_VARIABLE = 'EXPO_OS';

const PRECOMPILED_PATHS = [
  /react-native-(reanimated|worklets|gesture-handler|screens|svg).lib.*js$/,
  /@react-navigation.*lib.*js$/,
  /node_modules.(@reduxjs|react-redux|immer).*js$/,
];
// Reanimated's hooks read the closures that its Babel plugin adds.
const WORKLET_HOOK_PATH = /react-native-reanimated.lib.module.hook/;

const isPrecompiled = (path) =>
  PRECOMPILED_PATHS.some((pattern) => pattern.test(path)) && !WORKLET_HOOK_PATH.test(path);

// A precompiled library needs only its imports and JSX converted, which Sucrase does many times faster.
const SUCRASE_OPTIONS = {
  transforms: ['imports', 'jsx'],
  jsxRuntime: 'automatic',
  production: true,
  disableESTransforms: true,
};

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
    if (isPrecompiled(path)) return sucrase.transform(source, SUCRASE_OPTIONS);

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
