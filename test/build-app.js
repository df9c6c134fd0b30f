// Bundles the web app for the browser tests in seconds. Metro's first build takes minutes.
import { randomBytes } from 'node:crypto';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { transformAsync } from '@babel/core';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = '.expo/test-build';
const { expo } = JSON.parse(await readFile('app.json', 'utf8'));
const { baseUrl } = expo.experiments;

// The server lets browsers cache a file whose name has 32 hexadecimal digits.
const FILE_NAME_PATTERN = `[name]-[hash]-${randomBytes(16).toString('hex')}`;

// Flow syntax, and callers of Reanimated's hooks, which read the closures that its Babel plugin adds.
const BABEL_ONLY_SOURCE = /@flow|\buse(Animated\w+|DerivedValue)[(<]|\bGesture\.\w+\(/;
const BABEL_CANDIDATE_PATH = /(frontend|@gorhom|reorderable-list|datetimepicker).*\.js$/;

async function compileWithBabel({ path }) {
  const source = await readFile(path, 'utf8');
  if (!BABEL_ONLY_SOURCE.test(source)) return null;
  const caller = { name: 'esbuild', platform: 'web', isDev: false, supportsStaticESM: true };
  const { code } = await transformAsync(source, { filename: path, envName: 'production', caller });
  return { contents: code };
}

const expoPlugin = {
  name: 'expo',
  setup({ onLoad, onResolve }) {
    onLoad({ filter: BABEL_CANDIDATE_PATH }, compileWithBabel);
    // As under Metro, Node's own modules are empty in a browser.
    onResolve({ filter: /^node:/ }, ({ path }) => ({ path, namespace: 'empty' }));
    onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: 'module.exports = {};' }));
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

const { metafile } = await build({
  entryPoints: ['index.js'],
  outdir: OUTPUT_DIRECTORY,
  entryNames: FILE_NAME_PATTERN,
  chunkNames: FILE_NAME_PATTERN,
  assetNames: FILE_NAME_PATTERN,
  publicPath: baseUrl,
  bundle: true,
  splitting: true,
  format: 'esm',
  minifyWhitespace: true,
  minifySyntax: true,
  metafile: true,
  jsx: 'automatic',
  loader: { '.js': 'jsx', '.ttf': 'file', '.png': 'file' },
  // These resolve and define what Expo's web preset does.
  alias: { 'react-native': 'react-native-web' },
  resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js', '.json'],
  define: {
    global: 'globalThis',
    __DEV__: 'false',
    'process.env.NODE_ENV': '"production"',
    'process.env.EXPO_OS': '"web"',
    'process.env.EXPO_BASE_URL': JSON.stringify(baseUrl),
  },
  banner: { js: 'globalThis.process ??= { env: {} };' },
  plugins: [expoPlugin],
});

const [entryPath] = Object.entries(metafile.outputs).find(([, { entryPoint }]) => entryPoint === 'index.js');
const html = (await readFile('public/index.html', 'utf8'))
  .replace('%LANG_ISO_CODE%', 'en')
  .replace('%WEB_TITLE%', expo.name)
  .replace('</head>', `<link rel="icon" href="${baseUrl}/favicon.ico" /></head>`)
  .replace('</body>', `<script type="module" src="${baseUrl}/${basename(entryPath)}"></script></body>`);
await writeFile(join(OUTPUT_DIRECTORY, 'index.html'), html);
// As in Expo's export. Tests open this file to reach the origin's storage without starting the app.
await writeFile(join(OUTPUT_DIRECTORY, 'metadata.json'), '{}');
await copyFile(expo.web.favicon, join(OUTPUT_DIRECTORY, 'favicon.ico'));
