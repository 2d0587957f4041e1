import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {beforeEach, describe, expect, test} from 'vitest';
import {findAndroidProjectProblems} from './androidProject';
import {findIosProjectProblems} from './iosProject';
import {
  findAutolinkingProblems,
  findCodegenProblems,
  listNativePackageNames,
} from './nativeLibraries';
import {getPackagePath, PROJECT_DIRECTORY} from './project';
import {findHermesCompilerProblems} from './releaseBundle';

const ANDROID_MAIN = 'android/app/src/main';
const MANIFEST = `${ANDROID_MAIN}/AndroidManifest.xml`;
const XCODE_PROJECT = 'ios/Mintgauge.xcodeproj/project.pbxproj';
const INFO_PLIST = 'ios/Mintgauge/Info.plist';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'mintgauge-native-'));
  for (const name of [
    ANDROID_MAIN,
    'ios/Mintgauge',
    'ios/Mintgauge.xcodeproj',
    'assets',
  ]) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), {
      recursive: true,
    });
  }
  return () => rmSync(directory, {recursive: true});
});

function writeCopyFile(relativePath: string, text: string) {
  const filePath = path.join(directory, relativePath);
  mkdirSync(path.dirname(filePath), {recursive: true});
  writeFileSync(filePath, text);
  return filePath;
}

function replaceText(
  relativePath: string,
  pattern: string | RegExp,
  replacement: string,
) {
  writeCopyFile(
    relativePath,
    readFileSync(path.join(directory, relativePath), 'utf8').replace(
      pattern,
      replacement,
    ),
  );
}

function findProjectProblems() {
  return [
    ...findAndroidProjectProblems({
      mainDirectory: path.join(directory, ANDROID_MAIN),
      packageName: 'com.mintgauge.app',
      libraryManifestPaths: [
        '@dr.pogodin/react-native-fs',
        'react-native-share',
      ].map(name =>
        getPackagePath(name, 'android/src/main/AndroidManifest.xml'),
      ),
    }),
    ...findIosProjectProblems(path.join(directory, 'ios'), [
      'MaterialDesignIcons.ttf',
    ]),
  ];
}

describe('native projects', () => {
  test('pass as committed', () => {
    expect(findProjectProblems()).toEqual([]);
  });

  test.each([
    [
      `${ANDROID_MAIN}/res/drawable/launch_screen.xml`,
      '@drawable/launch_screen is not defined',
    ],
    [
      `${ANDROID_MAIN}/java/com/mintgauge/app/MainActivity.kt`,
      'MainActivity.kt, which does not exist',
    ],
    ['assets/fonts/Inter-Bold.ttf', 'Inter-Bold.ttf, which does not exist'],
    [
      'ios/Mintgauge/Images.xcassets/AppIcon.appiconset/icon.png',
      'lacks AppIcon.appiconset/icon.png',
    ],
  ])('fail without %s', (relativePath, expected) => {
    rmSync(path.join(directory, relativePath));
    expect(findProjectProblems()).toEqual([expect.stringContaining(expected)]);
  });

  test.each([
    [
      'requests android.permission.WRITE_EXTERNAL_STORAGE',
      MANIFEST,
      /.*WRITE_EXTERNAL_STORAGE.*/,
      '',
    ],
    ['lacks android.permission.CAMERA', MANIFEST, /.*permission\.CAMERA.*/, ''],
    [
      'Two providers have android:authorities',
      MANIFEST,
      '<activity',
      '<provider android:authorities="${applicationId}.rnshare.fileprovider" /><activity',
    ],
    [
      '@color/accent is not defined',
      `${ANDROID_MAIN}/res/values/colors.xml`,
      /.*"accent".*/,
      '',
    ],
    [
      'No build phase includes SceneDelegate.swift',
      XCODE_PROJECT,
      /.*SceneDelegate.swift in Sources \*\/,/,
      '',
    ],
    [
      `refers to ${'F'.repeat(24)}`,
      XCODE_PROJECT,
      /productRefGroup = \w+/,
      `productRefGroup = ${'F'.repeat(24)}`,
    ],
    ['lacks NSCameraUsageDescription', INFO_PLIST, 'NSCameraUsage', 'NSCamera'],
    [
      'UIAppFonts lacks MaterialDesignIcons.ttf',
      INFO_PLIST,
      /.*MaterialDesignIcons.*/,
      '',
    ],
    [
      'lists Other.ttf, which is not bundled',
      INFO_PLIST,
      '<string>Inter',
      '<string>Other.ttf</string><string>Inter',
    ],
    ['lacks Other.imageset', INFO_PLIST, 'LaunchLogo', 'Other'],
  ])(
    'fail with "%s" after an edit of %s',
    (expected, relativePath, pattern, replacement) => {
      replaceText(relativePath, pattern, replacement);
      expect(findProjectProblems()).toEqual([
        expect.stringContaining(expected),
      ]);
    },
  );

  test.each([
    MANIFEST,
    `${ANDROID_MAIN}/res/values/styles.xml`,
    INFO_PLIST,
    'ios/Mintgauge/PrivacyInfo.xcprivacy',
  ])('fail on an unclosed element in %s', relativePath => {
    replaceText(relativePath, /<\/\w+>/, '');
    expect(findProjectProblems).toThrow(relativePath);
  });

  test('fail on a syntax error in the Xcode project', () => {
    replaceText(XCODE_PROJECT, 'objects = {', 'objects = (');
    expect(findProjectProblems).toThrow();
  });
});

describe('native libraries', () => {
  const dependencies = {
    'react-native-share': {
      root: getPackagePath('react-native-share'),
      platforms: {ios: {}, android: null},
    },
  };

  test('are the dependencies that have a podspec', () => {
    expect(listNativePackageNames()).toContain('react-native-sqlite-storage');
    expect(listNativePackageNames()).not.toContain('zod');
  });

  test('must be autolinked on both platforms', () => {
    expect(
      findAutolinkingProblems({dependencies}, [
        'react-native-share',
        'react-native-svg',
      ]),
    ).toEqual([
      'react-native-share is not autolinked on android',
      'react-native-svg is not autolinked on ios',
      'react-native-svg is not autolinked on android',
    ]);
  });

  test('must have generated code for both platforms', () => {
    writeCopyFile(
      'build/generated/ios/ReactCodegen/RNShareSpec/RNShareSpec.h',
      '',
    );
    writeCopyFile('android/app/build/generated/source/codegen/jni/rnsvg.h', '');
    expect(findCodegenProblems({dependencies}, directory)).toEqual([
      'Codegen wrote no RNShareSpec for android',
    ]);
  });
});

test('Hermes compiles a valid script and refuses an unsupported regular expression', () => {
  expect(
    findHermesCompilerProblems(writeCopyFile('valid.js', '/\\p{L}/u')),
  ).toEqual([]);
  expect(
    findHermesCompilerProblems(writeCopyFile('invalid.js', '/[a--b]/v')),
  ).toEqual([expect.stringContaining('Invalid regular expression')]);
});
