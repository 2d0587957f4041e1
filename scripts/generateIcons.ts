/** Writes the app icons, launch images and their colors into android/ and ios/ from the app's logo and theme. */
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp, {type Sharp} from 'sharp';
import {DARK_COLORS, FIXED_COLORS, LIGHT_COLORS} from '../src/theme/colors';
import {LOGO} from '../src/theme/logo';
import {PROJECT_DIRECTORY} from './native/project';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Mintgauge/Images.xcassets';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZE_PIXELS = 1024;
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
/** In logo units. It fits the card's corners into the 66 dp circle that no launcher masks. */
const ADAPTIVE_ICON_PADDING = 26;
/** These two match `SplashScreen`, which continues the launch screen. */
const LAUNCH_LOGO_SIZE_POINTS = 96;
const LAUNCH_BACKGROUND = FIXED_COLORS.headerGradient[0];

interface LogoOptions {
  background: 'rounded' | 'square' | 'none';
  padding?: number;
}

function renderLogo(
  sizePixels: number,
  {background, padding = 0}: LogoOptions,
): Sharp {
  const {size, cornerRadius, gradient, strokes} = LOGO;
  const viewSize = size + 2 * padding;
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
      viewBox="${-padding} ${-padding} ${viewSize} ${viewSize}" fill="none" stroke-linecap="round">
      <linearGradient id="gradient" x2="1" y2="1">
        <stop offset="0" stop-color="${gradient[0]}" /><stop offset="1" stop-color="${gradient[1]}" />
      </linearGradient>
      <rect width="${size}" height="${size}" rx="${background === 'rounded' ? cornerRadius : 0}"
        fill="${background === 'none' ? 'none' : 'url(#gradient)'}" />
      ${strokes.map(stroke => `<path d="${stroke.path}" stroke="${stroke.color}" stroke-width="${stroke.width}" />`).join('')}
    </svg>`),
  ).png({compressionLevel: 9, adaptiveFiltering: true});
}

async function writeProjectFile(
  relativePath: string,
  contents: string | Sharp,
): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), {recursive: true});
  await writeFile(filePath, contents);
}

function writeAndroidColors(
  directoryName: string,
  colors: Record<string, string>,
): Promise<void> {
  const elements = Object.entries(colors).map(
    ([name, color]) => `    <color name="${name}">${color}</color>\n`,
  );
  return writeProjectFile(
    `${ANDROID_RESOURCES}/${directoryName}/colors.xml`,
    `<!-- Written by scripts/generateIcons.ts. -->\n<resources>\n${elements.join('')}</resources>\n`,
  );
}

async function writeAndroidResources(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeProjectFile(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      renderLogo(LEGACY_ICON_SIZE_DP * scale, {
        background: 'rounded',
        padding: 4,
      }),
    );
    await writeProjectFile(
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_foreground.png`,
      renderLogo(ADAPTIVE_ICON_SIZE_DP * scale, {
        background: 'none',
        padding: ADAPTIVE_ICON_PADDING,
      }),
    );
    await writeProjectFile(
      `${ANDROID_RESOURCES}/drawable-${density}/launch_logo.png`,
      renderLogo(LAUNCH_LOGO_SIZE_POINTS * scale, {background: 'rounded'}),
    );
  }
  await writeProjectFile(
    'android/app/src/main/ic_launcher-playstore.png',
    renderLogo(512, {background: 'square'}),
  );
  await writeAndroidColors('values', {
    accent: LIGHT_COLORS.primary,
    window_background: LIGHT_COLORS.background,
    launch_background: LAUNCH_BACKGROUND,
    icon_gradient_start: LOGO.gradient[0],
    icon_gradient_end: LOGO.gradient[1],
  });
  await writeAndroidColors('values-night', {
    accent: DARK_COLORS.primary,
    window_background: DARK_COLORS.background,
  });
}

function writeAssetContents(setName: string, contents: object): Promise<void> {
  return writeProjectFile(
    `${IOS_ASSETS}/${setName}/Contents.json`,
    `${JSON.stringify({...contents, info: {author: 'xcode', version: 1}}, null, 2)}\n`,
  );
}

async function writeImageSet(
  setName: string,
  entries: readonly {filename: string; image: Sharp; attributes: object}[],
): Promise<void> {
  for (const {filename, image} of entries) {
    await writeProjectFile(`${IOS_ASSETS}/${setName}/${filename}`, image);
  }
  await writeAssetContents(setName, {
    images: entries.map(({filename, attributes}) => ({
      filename,
      idiom: 'universal',
      ...attributes,
    })),
  });
}

async function writeIosAssets(): Promise<void> {
  const iconAttributes = {platform: 'ios', size: '1024x1024'};
  const renderMark = (): Sharp =>
    renderLogo(IOS_ICON_SIZE_PIXELS, {background: 'none'});
  await writeImageSet('AppIcon.appiconset', [
    {
      filename: 'icon.png',
      // App Store Connect refuses an icon that has an alpha channel.
      image: renderLogo(IOS_ICON_SIZE_PIXELS, {
        background: 'square',
      }).removeAlpha(),
      attributes: iconAttributes,
    },
    ...Object.entries({
      dark: renderMark(),
      tinted: renderMark().flatten().grayscale(),
    }).map(([value, image]) => ({
      filename: `icon-${value}.png`,
      image,
      attributes: {
        ...iconAttributes,
        appearances: [{appearance: 'luminosity', value}],
      },
    })),
  ]);
  await writeImageSet(
    'LaunchLogo.imageset',
    IOS_SCALES.map(scale => ({
      filename: `logo@${scale}x.png`,
      image: renderLogo(LAUNCH_LOGO_SIZE_POINTS * scale, {
        background: 'rounded',
      }),
      attributes: {scale: `${scale}x`},
    })),
  );
  const [red, green, blue] = LAUNCH_BACKGROUND.match(/\w\w/g)!.map(
    hex => `0x${hex}`,
  );
  await writeAssetContents('LaunchBackground.colorset', {
    colors: [
      {
        idiom: 'universal',
        color: {
          'color-space': 'srgb',
          components: {red, green, blue, alpha: '1.000'},
        },
      },
    ],
  });
}

await writeAndroidResources();
await writeIosAssets();
