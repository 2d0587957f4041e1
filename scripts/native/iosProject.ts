import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {difference, uniq} from 'es-toolkit';
import plist from 'plist';
import {readJsonFile} from './project';
import {listAttributeValues, readXmlElements} from './xml';

const TARGET_NAME = 'Mintgauge';
const OBJECT_ID_PATTERN = /\b[0-9A-F]{24}\b/g;
/** iOS terminates an app that lacks one of these, or App Store Connect refuses it. */
const REQUIRED_INFO_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'UIApplicationSceneManifest',
  'UILaunchScreen',
];

type XcodeObjects = Record<
  string,
  {
    isa: string;
    path?: string;
    sourceTree?: string;
    fileRef?: string;
    files?: string[];
  }
>;

interface InfoPlist {
  UIAppFonts?: string[];
  UILaunchScreen?: {UIColorName?: string; UIImageName?: string};
}

function readPlist<Contents>(filePath: string): Contents {
  // The plist parser accepts malformed XML.
  readXmlElements(filePath);
  return plist.parse(readFileSync(filePath, 'utf8')) as Contents;
}

function findReferenceProblems(
  iosDirectory: string,
  objects: XcodeObjects,
): string[] {
  const scheme = readXmlElements(
    path.join(
      iosDirectory,
      `${TARGET_NAME}.xcodeproj/xcshareddata/xcschemes/${TARGET_NAME}.xcscheme`,
    ),
  );
  const referencedIds = uniq([
    ...(JSON.stringify(objects).match(OBJECT_ID_PATTERN) ?? []),
    ...listAttributeValues(scheme, 'BuildableReference', 'BlueprintIdentifier'),
  ]);
  const missingPaths = Object.values(objects)
    .filter(
      ({isa, sourceTree}) =>
        isa === 'PBXFileReference' && sourceTree === '<group>',
    )
    .map(reference => reference.path!)
    // `pod install` writes the support files.
    .filter(filePath => !filePath.startsWith('Target Support Files/'))
    .filter(filePath => !existsSync(path.join(iosDirectory, filePath)));
  return [
    ...difference(referencedIds, Object.keys(objects)),
    ...missingPaths,
  ].map(
    reference =>
      `The Xcode project refers to ${reference}, which does not exist`,
  );
}

/** Returns the names of the files that the build phases compile or copy. */
function listBuiltFileNames(objects: XcodeObjects): string[] {
  return Object.values(objects)
    .flatMap(buildPhase => buildPhase.files ?? [])
    .map(id => path.basename(objects[objects[id]?.fileRef ?? '']?.path ?? ''));
}

function findAssetProblems(
  catalogDirectory: string,
  {UILaunchScreen = {}}: InfoPlist,
): string[] {
  const imagePaths = readdirSync(catalogDirectory)
    .filter(name => name.endsWith('set'))
    .flatMap(setName => {
      const {images = []} = readJsonFile<{images?: {filename?: string}[]}>(
        path.join(catalogDirectory, setName, 'Contents.json'),
      );
      return images.map(
        ({filename = '(no filename)'}) => `${setName}/${filename}`,
      );
    });
  return [
    'AppIcon.appiconset',
    `${UILaunchScreen.UIColorName}.colorset`,
    `${UILaunchScreen.UIImageName}.imageset`,
    ...imagePaths,
  ]
    .filter(assetPath => !existsSync(path.join(catalogDirectory, assetPath)))
    .map(assetPath => `The asset catalog lacks ${assetPath}`);
}

/** `podFontNames` are the font files that libraries copy into the app. */
export function findIosProjectProblems(
  iosDirectory: string,
  podFontNames: readonly string[],
): string[] {
  const targetDirectory = path.join(iosDirectory, TARGET_NAME);
  const objects = parseXcodeProject(
    readFileSync(
      path.join(iosDirectory, `${TARGET_NAME}.xcodeproj/project.pbxproj`),
      'utf8',
    ),
  ).objects as XcodeObjects;
  const info = readPlist<InfoPlist>(path.join(targetDirectory, 'Info.plist'));
  readPlist(path.join(targetDirectory, 'PrivacyInfo.xcprivacy'));

  const builtNames = listBuiltFileNames(objects);
  const sourceNames = readdirSync(targetDirectory).filter(name =>
    /\.(swift|xcassets|xcprivacy)$/.test(name),
  );
  const bundledFontNames = [
    ...builtNames.filter(name => name.endsWith('.ttf')),
    ...podFontNames,
  ];
  const declaredFontNames = info.UIAppFonts ?? [];
  return [
    ...findReferenceProblems(iosDirectory, objects),
    ...difference(sourceNames, builtNames).map(
      name => `No build phase includes ${name}`,
    ),
    ...difference(REQUIRED_INFO_KEYS, Object.keys(info)).map(
      key => `Info.plist lacks ${key}`,
    ),
    ...difference(bundledFontNames, declaredFontNames).map(
      name => `UIAppFonts lacks ${name}`,
    ),
    ...difference(declaredFontNames, bundledFontNames).map(
      name => `UIAppFonts lists ${name}, which is not bundled`,
    ),
    ...findAssetProblems(path.join(targetDirectory, 'Images.xcassets'), info),
  ];
}
