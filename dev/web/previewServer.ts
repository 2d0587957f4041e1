import type {AddressInfo} from 'node:net';
import {fileURLToPath} from 'node:url';
import {
  build,
  type CommonServerOptions,
  createServer,
  type InlineConfig,
  preview,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';

export interface PreviewOptions {
  /** Zero selects a free port. */
  port: number;
  /** Origin of the API, such as "http://127.0.0.1:3000". */
  apiUrl: string;
}

export interface RunningPreview {
  url: string;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

/** Third-party packages ship their browser code as ".web.js" files. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Vite's own paths start with "@" or "_" or have a file extension, so every other path is an API route. */
const API_PATH_PATTERN = '^/(images/|[a-z][^.?]*(\\?|$))';

/** Everything else in the repository, such as uploaded photos and settings, is not served. */
const SERVED_PATHS = [
  'App.tsx',
  'assets',
  'dev',
  'node_modules',
  'packages/core',
  'src',
];

function resolveProjectPath(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}

function createViteConfig(isDevelopment: boolean): InlineConfig {
  return {
    configFile: false,
    envDir: false,
    root: resolveProjectPath('dev/web'),
    logLevel: 'warn',
    define: {__DEV__: String(isDevelopment), global: 'globalThis'},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      // It locates its WebAssembly file relative to its own module URL.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {resolve: {extensions: EXTENSIONS}},
    },
    // react-native-uuid is CommonJS with `exports.default`, which this imports as Metro does.
    legacy: {inconsistentCjsInterop: true},
    worker: {format: 'es'},
  };
}

function createServerOptions({
  port,
  apiUrl,
}: PreviewOptions): CommonServerOptions {
  return {
    host: HOST,
    port,
    strictPort: true,
    // The API builds signed image URLs from the Host header, so they also pass through this proxy.
    proxy: {[API_PATH_PATTERN]: {target: apiUrl, changeOrigin: false}},
  };
}

function wrapServer(server: ViteDevServer | PreviewServer): RunningPreview {
  const {port} = server.httpServer!.address() as AddressInfo;
  return {url: `http://${HOST}:${port}`, close: () => server.close()};
}

/** Serves the app from source, and reloads the page when a file changes. */
export async function startPreview(
  options: PreviewOptions,
): Promise<RunningPreview> {
  const server = await createServer({
    ...createViteConfig(true),
    server: {
      ...createServerOptions(options),
      fs: {allow: SERVED_PATHS.map(resolveProjectPath)},
      warmup: {clientFiles: ['./main.tsx']},
    },
  });
  await server.listen();
  return wrapServer(server);
}

export async function buildPreview(outputDirectory: string): Promise<void> {
  await build({
    ...createViteConfig(false),
    build: {
      outDir: outputDirectory,
      emptyOutDir: true,
      // Keeps the stack traces of failed tests readable.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      // "use client" in third-party packages concerns only server rendering.
      rolldownOptions: {checks: {moduleLevelDirective: false}},
    },
  });
}

/** Serves the output of `buildPreview`. */
export async function serveBuiltPreview(
  outputDirectory: string,
  options: PreviewOptions,
): Promise<RunningPreview> {
  const server = await preview({
    ...createViteConfig(false),
    build: {outDir: outputDirectory},
    preview: createServerOptions(options),
  });
  return wrapServer(server);
}
