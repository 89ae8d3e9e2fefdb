/** Renders assets/app-icon.svg to the app icons and launch logos of both native projects. */
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';

const ICON_BACKGROUND = '#0672B0';
const IOS_ASSET_DIRECTORY = 'ios/Sumbi/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 72;
const LAUNCH_LOGO_SIZE_DP = 192;

function renderArtwork(sizePx: number): Sharp {
  return sharp('assets/app-icon.svg').resize(sizePx);
}

/** Android shows only the central two thirds of an adaptive icon or a launch logo. */
function renderPaddedArtwork(sizePx: number): Sharp {
  const paddingPx = sizePx / 4;
  return renderArtwork(sizePx).extend({
    top: paddingPx,
    right: paddingPx,
    bottom: paddingPx,
    left: paddingPx,
    background: '#FFFFFF00',
  });
}

/** The result has no alpha channel, which the App Store rejects. */
function renderSquareIcon(sizePx: number): Sharp {
  return renderArtwork(sizePx).flatten({ background: ICON_BACKGROUND });
}

/** Android 7 applies no mask of its own. */
function renderRoundIcon(sizePx: number): Sharp {
  const mask = `<svg width="${sizePx}" height="${sizePx}"><circle cx="50%" cy="50%" r="48%"/></svg>`;
  return renderSquareIcon(sizePx).composite([
    { input: Buffer.from(mask), blend: 'dest-in' },
  ]);
}

async function writePng(filePath: string, image: Sharp): Promise<void> {
  mkdirSync(dirname(filePath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(filePath);
}

async function writeIosImages(): Promise<void> {
  await writePng(
    `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    renderSquareIcon(1024),
  );
  for (const scale of [2, 3]) {
    await writePng(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderArtwork(LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      renderRoundIcon(LEGACY_ICON_SIZE_DP * scale),
    );
    await writePng(
      `${ANDROID_RESOURCE_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      renderPaddedArtwork(ADAPTIVE_ICON_SIZE_DP * scale),
    );
    await writePng(
      `${ANDROID_RESOURCE_DIRECTORY}/drawable-${density}/launch_logo.png`,
      renderPaddedArtwork(LAUNCH_LOGO_SIZE_DP * scale),
    );
  }
}

writeIosImages().then(writeAndroidImages);
