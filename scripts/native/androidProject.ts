import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import type {Element} from '@xmldom/xmldom';
import {difference, uniq} from 'es-toolkit';
import {listAttributeValues, readXmlElements} from './xml';

/** Google Play reviews any storage, photo, microphone or location permission, and the app needs none. */
const EXPECTED_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'CAMERA'].map(
  name => `android.permission.${name}`,
);
/** Matches "@type/name", except for the platform's "@android:" and AppCompat's "abc_" resources. */
const APP_RESOURCE_PATTERN = /^@\w+\/(?!abc_)[\w.]+$/;

export interface AndroidProject {
  /** The directory of the app's manifest. */
  mainDirectory: string;
  packageName: string;
  libraryManifestPaths: readonly string[];
}

function listResourceReferences(elements: readonly Element[]): string[] {
  return elements
    .flatMap(element => [
      element.textContent ?? '',
      ...[...element.attributes].map(attribute => attribute.value),
    ])
    .filter(value => APP_RESOURCE_PATTERN.test(value));
}

function findResourceProblems(
  resourceDirectory: string,
  manifest: readonly Element[],
): string[] {
  const definitions: string[] = [];
  const references = listResourceReferences(manifest);
  for (const directoryName of readdirSync(resourceDirectory)) {
    const [type] = directoryName.split('-');
    for (const fileName of readdirSync(
      path.join(resourceDirectory, directoryName),
    )) {
      const {name, ext: extension} = path.parse(fileName);
      const elements =
        extension === '.xml'
          ? readXmlElements(
              path.join(resourceDirectory, directoryName, fileName),
            )
          : [];
      references.push(...listResourceReferences(elements));
      if (type !== 'values') {
        definitions.push(`@${type}/${name}`);
      } else if (directoryName === 'values') {
        // A value that only a qualified directory defines is missing on other devices.
        definitions.push(
          ...elements.map(
            element => `@${element.tagName}/${element.getAttribute('name')}`,
          ),
        );
      }
    }
  }
  return difference(uniq(references), definitions).map(
    reference => `Resource ${reference} is not defined`,
  );
}

function findClassProblems(
  {mainDirectory, packageName}: AndroidProject,
  manifest: readonly Element[],
): string[] {
  return ['application', 'activity']
    .flatMap(tagName => listAttributeValues(manifest, tagName, 'android:name'))
    .map(name => `java/${(packageName + name).replaceAll('.', '/')}.kt`)
    .filter(sourcePath => !existsSync(path.join(mainDirectory, sourcePath)))
    .map(
      sourcePath => `The manifest needs ${sourcePath}, which does not exist`,
    );
}

function findPermissionProblems(mergedManifest: readonly Element[]): string[] {
  const listPermissions = (elements: readonly Element[]): string[] =>
    uniq(listAttributeValues(elements, 'uses-permission', 'android:name'));
  const permissions = difference(
    listPermissions(mergedManifest),
    listPermissions(
      mergedManifest.filter(
        element => element.getAttribute('tools:node') === 'remove',
      ),
    ),
  );
  return [
    ...difference(permissions, EXPECTED_PERMISSIONS).map(
      name => `The merged manifest requests ${name}`,
    ),
    ...difference(EXPECTED_PERMISSIONS, permissions).map(
      name => `The merged manifest lacks ${name}`,
    ),
  ];
}

/** Two providers cannot share an authority, and the manifest merger joins two that share a class. */
function findProviderProblems(mergedManifest: readonly Element[]): string[] {
  return ['android:authorities', 'android:name'].flatMap(attributeName =>
    listAttributeValues(mergedManifest, 'provider', attributeName)
      .filter((value, index, values) => values.indexOf(value) !== index)
      .map(value => `Two providers have ${attributeName}=${value}`),
  );
}

export function findAndroidProjectProblems(project: AndroidProject): string[] {
  const {mainDirectory, libraryManifestPaths} = project;
  const manifest = readXmlElements(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const mergedManifest = [
    ...manifest,
    ...libraryManifestPaths.flatMap(readXmlElements),
  ];
  return [
    ...findResourceProblems(path.join(mainDirectory, 'res'), manifest),
    ...findClassProblems(project, manifest),
    ...findPermissionProblems(mergedManifest),
    ...findProviderProblems(mergedManifest),
  ];
}
