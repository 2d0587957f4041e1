import {uniq} from 'es-toolkit';
import {findMissingApis} from './findMissingApis';
import {getPackagePath, readJsonFile} from './project';
import type {BundledModule} from './releaseBundle';
import {RUNTIME_VERSIONS} from './runtimeApis';

/** These packages define globals of their own from native code, and are released for this runtime. */
const RUNTIME_PACKAGE_PATTERN =
  /^node_modules\/(react-native|@react-native\/[^/]+|react-native-(worklets|reanimated))\//;

/** Uses of a missing API that were read and cannot run on a phone, by module path below node_modules/. */
const REVIEWED_USES: Record<string, readonly string[]> = {
  // Behind a test for a browser.
  '@tanstack/query-core/build/modern/focusManager.js': ['removeEventListener'],
  '@tanstack/query-core/build/modern/onlineManager.js': ['removeEventListener'],
  'react/cjs/react.production.js': ['dispatchEvent'],
  'react-hook-form/dist/index.cjs.js': ['HTMLFormElement'],
  'react-hook-form/dist/index.esm.mjs': ['HTMLFormElement'],
  'react-native-paper/src/components/FAB/AnimatedFAB.tsx': [
    'addEventListener',
    'removeEventListener',
  ],
  'react-native-paper/src/components/FAB/utils.ts': [
    'document',
    'getComputedStyle',
  ],
  'react-native-paper/src/components/Menu/Menu.tsx': ['document'],
  // Defined by the library itself.
  'zod/v4/core/registries.js': ['__zod_globalRegistry'],
  'nitro-core/js/lib/module/NitroModules.js': [
    'NitroModulesProxy',
    '__nitroDispatcher',
    '__nitroJsiCache',
  ],
  // In functions that the app does not call: transform interpolation, cloneDeep of an Error, defer, and file parsing.
  'd3-interpolate/dist/d3-interpolate.mjs': ['WebKitCSSMatrix', 'document'],
  'es-toolkit/dist/object/cloneDeepWith.mjs': ['structuredClone'],
  'es-toolkit/dist/util/defer.mjs': ['Symbol.dispose'],
  'es-toolkit/dist/util/deferAsync.mjs': ['Symbol.asyncDispose'],
  'papaparse/papaparse.min.js': ['FileReaderSync'],
};

export function findRuntimeApiProblems(
  modules: readonly BundledModule[],
): string[] {
  return uniq(
    modules
      .filter(({path}) => !RUNTIME_PACKAGE_PATTERN.test(path))
      .flatMap(({path, code}) =>
        findMissingApis(code)
          .filter(
            name =>
              !REVIEWED_USES[path.replace(/^node_modules\//, '')]?.includes(
                name,
              ),
          )
          .map(name => `${path} uses ${name}, which a phone lacks`),
      ),
  );
}

export function findRuntimeVersionProblems(
  expectedVersions: Record<string, string> = RUNTIME_VERSIONS,
): string[] {
  return Object.entries(expectedVersions).flatMap(([name, expectedVersion]) => {
    const {version} = readJsonFile<{version: string}>(
      getPackagePath(name, 'package.json'),
    );
    return version === expectedVersion
      ? []
      : `runtimeApis.ts describes ${name} ${expectedVersion}, but ${version} is installed`;
  });
}
