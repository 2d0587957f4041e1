/** Builds both release bundles into dist/ and fails if either contains development or test code. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const FORBIDDEN_DIRECTORIES = ['dev', 'test'];

/** Returns the paths of the bundle's modules, relative to the project. */
function buildReleaseBundle(platform: string): string[] {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'dist', platform);
  const bundlePath = path.join(outputDirectory, 'main.jsbundle');
  mkdirSync(outputDirectory, {recursive: true});
  execFileSync(
    'npx',
    [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // Gradle and Xcode also skip minification for Hermes.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${outputDirectory}`,
      ...process.argv.slice(2),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {MINTGAUGE_API_URL: 'https://api.mintgauge.example', ...process.env},
      stdio: 'inherit',
    },
  );
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sources.map(source => path.relative(PROJECT_DIRECTORY, source));
}

for (const platform of ['ios', 'android']) {
  const modulePaths = buildReleaseBundle(platform);
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(`Source map of platform=${platform} does not list App.tsx`);
  }
  const forbiddenPaths = modulePaths.filter(modulePath =>
    FORBIDDEN_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(
      `Release bundle of platform=${platform} contains ${forbiddenPaths.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/ or test/`,
  );
}
