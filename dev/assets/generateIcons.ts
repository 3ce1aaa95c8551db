import path from 'node:path';
import { COLORS, type Colors } from '../../src/theme/colors';
import { writeAsset, writeLogoPng, type LogoImage } from './logoImage';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const ANDROID_DIRECTORY = `${PROJECT_DIRECTORY}/android/app/src/main/res`;
const IOS_DIRECTORY = `${PROJECT_DIRECTORY}/ios/Amberclip/Images.xcassets`;

const ICON_BACKGROUND = COLORS.dark.surface;
const LAUNCH_LOGO_SIZE = 120;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [1, 2, 3];

// A launcher can crop an adaptive icon to its central 66 dp, and Android 12 crops the launch
// logo to its central 192 dp.
const ADAPTIVE_ICON: LogoImage = { canvasSize: 108, logoSize: 54 };
const ANDROID_IMAGES: Record<string, LogoImage> = {
  'mipmap/ic_launcher': {
    canvasSize: 48,
    logoSize: 36,
    background: { color: ICON_BACKGROUND, cornerRadius: 10 },
  },
  'mipmap/ic_launcher_foreground': ADAPTIVE_ICON,
  'mipmap/ic_launcher_monochrome': { ...ADAPTIVE_ICON, isSilhouette: true },
  'drawable/ic_notification': {
    canvasSize: 24,
    logoSize: 24,
    isSilhouette: true,
  },
  'drawable/launch_logo': { canvasSize: 288, logoSize: LAUNCH_LOGO_SIZE },
};

function writeAndroidColors(directoryName: string, palette: Colors): void {
  const colors = {
    background: palette.background,
    accent: palette.accentText,
    icon_background: ICON_BACKGROUND,
  };
  const lines = [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<!-- Written by npm run generate:icons. -->',
    '<resources>',
    ...Object.entries(colors).map(
      ([name, value]) => `    <color name="${name}">${value}</color>`,
    ),
    '</resources>\n',
  ];
  writeAsset(
    `${ANDROID_DIRECTORY}/${directoryName}/colors.xml`,
    lines.join('\n'),
  );
}

function writeAndroidAssets(): void {
  for (const [resourceName, image] of Object.entries(ANDROID_IMAGES)) {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
      const fileName = resourceName.replace('/', `-${density}/`);
      writeLogoPng(`${ANDROID_DIRECTORY}/${fileName}.png`, image, scale);
    }
  }
  writeAndroidColors('values', COLORS.light);
  writeAndroidColors('values-night', COLORS.dark);
}

function writeIosContents(assetName: string, contents: object): void {
  const info = { author: 'xcode', version: 1 };
  writeAsset(
    `${IOS_DIRECTORY}/${assetName}/Contents.json`,
    `${JSON.stringify({ ...contents, info }, null, 2)}\n`,
  );
}

function writeIosAppIcon(): void {
  const filename = 'AppIcon.png';
  const background = { color: ICON_BACKGROUND, cornerRadius: 0 };
  writeLogoPng(
    `${IOS_DIRECTORY}/AppIcon.appiconset/${filename}`,
    { canvasSize: 1024, logoSize: 760, background },
    1,
  );
  writeIosContents('AppIcon.appiconset', {
    images: [
      { filename, idiom: 'universal', platform: 'ios', size: '1024x1024' },
    ],
  });
}

function writeIosLaunchLogo(): void {
  const images = IOS_SCALES.map(scale => {
    const filename = `LaunchLogo@${scale}x.png`;
    writeLogoPng(
      `${IOS_DIRECTORY}/LaunchLogo.imageset/${filename}`,
      { canvasSize: LAUNCH_LOGO_SIZE, logoSize: LAUNCH_LOGO_SIZE },
      scale,
    );
    return { filename, idiom: 'universal', scale: `${scale}x` };
  });
  writeIosContents('LaunchLogo.imageset', { images });
}

function createIosColor(hexColor: string): object {
  const [red, green, blue] = [1, 3, 5].map(
    offset => `0x${hexColor.slice(offset, offset + 2)}`,
  );
  const components = { alpha: '1.000', red, green, blue };
  return { idiom: 'universal', color: { 'color-space': 'srgb', components } };
}

function writeIosLaunchBackground(): void {
  writeIosContents('LaunchBackground.colorset', {
    colors: [
      createIosColor(COLORS.light.background),
      {
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
        ...createIosColor(COLORS.dark.background),
      },
    ],
  });
}

writeAndroidAssets();
writeIosAppIcon();
writeIosLaunchLogo();
writeIosLaunchBackground();
