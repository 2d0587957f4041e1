import {execFileSync, spawnSync} from 'node:child_process';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {
  getPackagePath,
  PLATFORMS,
  PROJECT_DIRECTORY,
  readJsonFile,
} from './project';

/** The part of `react-native config` that the checks read. Gradle and CocoaPods link what this command reports. */
export interface AutolinkingConfig {
  project: {android: {packageName: string}};
  dependencies: Record<
    string,
    {
      root: string;
      platforms: {ios: object | null; android: {sourceDir: string} | null};
    }
  >;
}

export function loadAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(
    execFileSync(
      process.execPath,
      [getPackagePath('react-native/cli.js'), 'config'],
      {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
      },
    ),
  );
}

/** Returns the dependencies, and their required peers, that have native code. */
export function listNativePackageNames(): string[] {
  const {dependencies} = readJsonFile<{dependencies: object}>(
    path.join(PROJECT_DIRECTORY, 'package.json'),
  );
  const names = Object.keys(dependencies).flatMap(name => {
    const {peerDependencies = {}, peerDependenciesMeta = {}} = readJsonFile<{
      peerDependencies?: object;
      peerDependenciesMeta?: Record<string, {optional?: boolean}>;
    }>(getPackagePath(name, 'package.json'));
    return [
      name,
      ...Object.keys(peerDependencies).filter(
        peerName => !peerDependenciesMeta[peerName]?.optional,
      ),
    ];
  });
  return [...new Set(names)].filter(
    name =>
      name !== 'react-native' &&
      readdirSync(getPackagePath(name)).some(fileName =>
        fileName.endsWith('.podspec'),
      ),
  );
}

export function findAutolinkingProblems(
  {dependencies}: Pick<AutolinkingConfig, 'dependencies'>,
  nativePackageNames: readonly string[],
): string[] {
  return nativePackageNames.flatMap(name =>
    PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
      platform => `${name} is not autolinked on ${platform}`,
    ),
  );
}

export function listLibraryManifestPaths({
  dependencies,
}: AutolinkingConfig): string[] {
  return Object.values(dependencies)
    .flatMap(({platforms: {android}}) =>
      android
        ? path.join(android.sourceDir, 'src/main/AndroidManifest.xml')
        : [],
    )
    .filter(existsSync);
}

/** Runs the generator that `pod install` runs, for both platforms. */
export function runCodegen(outputDirectory: string): void {
  rmSync(outputDirectory, {recursive: true, force: true});
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [
      getPackagePath('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${PROJECT_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ],
    {cwd: PROJECT_DIRECTORY, encoding: 'utf8'},
  );
  if (status !== 0) {
    throw new Error(
      `Codegen failed with status=${status}:\n${stdout}${stderr}`,
    );
  }
}

export function findCodegenProblems(
  {dependencies}: Pick<AutolinkingConfig, 'dependencies'>,
  outputDirectory: string,
): string[] {
  const platformDirectories = {
    ios: 'build/generated/ios/ReactCodegen',
    android: 'android/app/build/generated/source/codegen/jni',
  };
  const specNames = Object.values(dependencies).flatMap(
    ({root}) =>
      readJsonFile<{codegenConfig?: {name: string}}>(
        path.join(root, 'package.json'),
      ).codegenConfig?.name ?? [],
  );
  return PLATFORMS.flatMap(platform => {
    const generatedNames = readdirSync(
      path.join(outputDirectory, platformDirectories[platform]),
      {
        recursive: true,
        encoding: 'utf8',
      },
    ).map(entryPath => path.parse(entryPath).name);
    return specNames
      .filter(name => !generatedNames.includes(name))
      .map(name => `Codegen wrote no ${name} for ${platform}`);
  });
}
