/** Checks what can be checked of the phone builds without an SDK. `--reuse-bundles` skips Metro and reads dist/. */
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {uniqBy} from 'es-toolkit';
import {findAndroidProjectProblems} from './native/androidProject';
import {findIosProjectProblems} from './native/iosProject';
import {
  findAutolinkingProblems,
  findCodegenProblems,
  listLibraryManifestPaths,
  listNativePackageNames,
  loadAutolinkingConfig,
  runCodegen,
} from './native/nativeLibraries';
import {
  getPackagePath,
  OUTPUT_DIRECTORY,
  PLATFORMS,
  PROJECT_DIRECTORY,
} from './native/project';
import {
  buildReleaseBundle,
  findBundleContentProblems,
  findHermesCompilerProblems,
  getBundlePath,
  readBundledModules,
} from './native/releaseBundle';
import {
  findRuntimeApiProblems,
  findRuntimeVersionProblems,
} from './native/runtimeCompatibility';

function reportCheck(title: string, problems: readonly string[]): void {
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${title}`);
  for (const problem of problems) {
    console.log(`     ${problem}`);
    process.exitCode = 1;
  }
}

const {values: options} = parseArgs({
  options: {'reuse-bundles': {type: 'boolean'}},
});

const config = loadAutolinkingConfig();
const nativePackageNames = listNativePackageNames();
reportCheck(
  `Autolinking of ${nativePackageNames.length} libraries`,
  findAutolinkingProblems(config, nativePackageNames),
);
reportCheck(
  'Android manifests and resources',
  findAndroidProjectProblems({
    mainDirectory: path.join(PROJECT_DIRECTORY, 'android/app/src/main'),
    packageName: config.project.android.packageName,
    libraryManifestPaths: listLibraryManifestPaths(config),
  }),
);
reportCheck(
  'Xcode project, property lists and assets',
  findIosProjectProblems(
    path.join(PROJECT_DIRECTORY, 'ios'),
    readdirSync(
      getPackagePath('@react-native-vector-icons/material-design-icons/fonts'),
    ),
  ),
);

const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
runCodegen(codegenDirectory);
reportCheck('Codegen', findCodegenProblems(config, codegenDirectory));

const bundledModules = PLATFORMS.flatMap(platform => {
  if (!options['reuse-bundles']) {
    buildReleaseBundle(platform);
  }
  const bundlePath = getBundlePath(platform);
  const modules = readBundledModules(bundlePath);
  reportCheck(
    `Release bundle for ${platform}, ${modules.length} modules`,
    findBundleContentProblems(modules.map(module => module.path)),
  );
  reportCheck(
    `Hermes bytecode for ${platform}`,
    findHermesCompilerProblems(bundlePath),
  );
  return modules;
});
reportCheck('JavaScript, web and Intl APIs', [
  ...findRuntimeVersionProblems(),
  ...findRuntimeApiProblems(uniqBy(bundledModules, module => module.code)),
]);
