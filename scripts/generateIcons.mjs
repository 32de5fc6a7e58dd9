// Renders the app icons and launch images of both platforms from assets/notebook.svg.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const ART_PATH = 'assets/notebook.svg';
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Inningbook/Images.xcassets';

/** Equals `icon_background` in Android's colors.xml. */
const ICON_BACKGROUND = '#3F8A2E';
const TRANSPARENT = '#00000000';
const SVG_DENSITY = 600;

const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const LAUNCH_ART_DP = 288;

const ICON_ART_FRACTION = 0.76;
/** Keeps the art inside the circle to which Android masks adaptive icons and launch images. */
const MASKED_ART_FRACTION = 0.49;

/** Centres the art, `artFraction` of the width, on a square of `size` pixels. */
async function renderArt(size, artFraction, background = TRANSPARENT) {
  const artSize = 2 * Math.round((size * artFraction) / 2);
  const art = await sharp(ART_PATH, { density: SVG_DENSITY }).resize(artSize).toBuffer();
  const canvas = sharp({ create: { width: size, height: size, channels: 4, background } });
  return sharp(
    await canvas
      .composite([{ input: art }])
      .png()
      .toBuffer(),
  );
}

/** Android tints a themed icon by its alpha channel, so dark strokes become opaque. */
async function renderMonochromeArt(size) {
  const art = await renderArt(size, MASKED_ART_FRACTION, '#FFFFFF');
  const alpha = await art.removeAlpha().negate().toColorspace('b-w').toBuffer();
  const canvas = sharp({
    create: { width: size, height: size, channels: 3, background: '#000000' },
  });
  return canvas.joinChannel(await sharp(alpha).linear(1.6, -8).toColorspace('b-w').toBuffer());
}

async function writePng(image, outputPath) {
  mkdirSync(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
  const basePath = `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher`;
  const adaptiveSize = ADAPTIVE_ICON_DP * scale;
  await writePng(await renderArt(LEGACY_ICON_DP * scale, 1), `${basePath}.png`);
  await writePng(await renderArt(adaptiveSize, MASKED_ART_FRACTION), `${basePath}_foreground.png`);
  await writePng(await renderMonochromeArt(adaptiveSize), `${basePath}_monochrome.png`);
}

const renderLaunchArt = scale => renderArt(LAUNCH_ART_DP * scale, MASKED_ART_FRACTION);
await writePng(
  await renderLaunchArt(ANDROID_SCALES.xxhdpi),
  `${ANDROID_DIRECTORY}/drawable-xxhdpi/launch_art.png`,
);
for (const scale of [2, 3]) {
  await writePng(
    await renderLaunchArt(scale),
    `${IOS_DIRECTORY}/LaunchArt.imageset/LaunchArt@${scale}x.png`,
  );
}

// App Store Connect rejects an icon with an alpha channel.
const iosIcon = await renderArt(1024, ICON_ART_FRACTION, ICON_BACKGROUND);
await writePng(iosIcon.removeAlpha(), `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`);
