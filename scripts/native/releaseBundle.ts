import {execFileSync, spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {decodedMappings, TraceMap} from '@jridgewell/trace-mapping';
import {
  getPackagePath,
  OUTPUT_DIRECTORY,
  type PlatformName,
  PROJECT_DIRECTORY,
} from './project';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|bench|server|packages\/vision)\/|^(src|packages)\/.*\.test\.tsx?$/;
const HERMES_COMPILER_PATH = getPackagePath(
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

export interface BundledModule {
  /** Relative to the project directory. */
  path: string;
  /** The code after Babel and Metro, as the device runs it. */
  code: string;
}

export function getBundlePath(platform: PlatformName): string {
  return path.join(OUTPUT_DIRECTORY, platform, 'main.jsbundle');
}

export function buildReleaseBundle(platform: PlatformName): void {
  const bundlePath = getBundlePath(platform);
  mkdirSync(path.dirname(bundlePath), {recursive: true});
  execFileSync(
    process.execPath,
    [
      getPackagePath('react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also skip minification for Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${path.dirname(bundlePath)}`,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {...process.env, MINTGAUGE_API_URL: 'https://api.mintgauge.example'},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

/** Splits a bundle at Metro's module definitions. JSON and asset modules have no mappings and are left out. */
export function readBundledModules(bundlePath: string): BundledModule[] {
  const lines = readFileSync(bundlePath, 'utf8').split(
    /\r\n?|[\n\u2028\u2029]/,
  );
  const sourceMap = new TraceMap(readFileSync(`${bundlePath}.map`, 'utf8'));
  const mappings = decodedMappings(sourceMap);
  const startIndexes = lines.flatMap((line, index) =>
    line.startsWith('__d(function') ? index : [],
  );
  return startIndexes.flatMap((startIndex, moduleIndex) => {
    const endIndex = startIndexes[moduleIndex + 1];
    const sourceIndex = mappings
      .slice(startIndex, endIndex)
      .flat()
      .find(segment => segment.length > 1)?.[1];
    return sourceIndex === undefined
      ? []
      : {
          path: path.relative(
            PROJECT_DIRECTORY,
            sourceMap.sources[sourceIndex]!,
          ),
          code: lines.slice(startIndex, endIndex).join('\n'),
        };
  });
}

export function findBundleContentProblems(
  modulePaths: readonly string[],
): string[] {
  if (!modulePaths.includes('App.tsx')) {
    return ['The source map does not list App.tsx'];
  }
  return modulePaths
    .filter(modulePath => DEVELOPMENT_PATH_PATTERN.test(modulePath))
    .map(modulePath => `The release bundle contains ${modulePath}`);
}

/** Compiles the bundle to bytecode with the flags of a release build. This also validates each regular expression literal. */
export function findHermesCompilerProblems(bundlePath: string): string[] {
  const {status, stderr, error} = spawnSync(
    HERMES_COMPILER_PATH,
    ['-emit-binary', '-O', '-w', '-out', `${bundlePath}.hbc`, bundlePath],
    {encoding: 'utf8'},
  );
  return status === 0
    ? []
    : [`hermesc failed with status=${status}: ${error?.message ?? stderr}`];
}
