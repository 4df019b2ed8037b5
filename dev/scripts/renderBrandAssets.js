/** Renders the SVG files in assets/brand/ to the icons and splash images of both platforms. */
import fs from 'node:fs';
import path from 'node:path';

import { colors } from '../../src/theme/colors';
import { launchChromium } from '../browser/chromium';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/DawaBahi/Images.xcassets';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
// The sources use the 108-unit canvas of an Android adaptive icon.
const CANVAS_SIZE = 108;

// `cropSize` is the side of the centred square that is rendered, in canvas units.
const ANDROID_DRAWABLES = [
  { name: 'ic_launcher_foreground', source: 'logo', sizeDp: 108 },
  { name: 'ic_launcher_monochrome', source: 'glyph', sizeDp: 108 },
  { name: 'ic_notification', source: 'glyph', sizeDp: 24, cropSize: 58 },
  { name: 'logo', source: 'logo', sizeDp: 288 },
];

const IMAGES = [
  ...Object.entries(ANDROID_DENSITY_SCALES).flatMap(([density, scale]) =>
    ANDROID_DRAWABLES.map(({ name, sizeDp, ...drawable }) => ({
      ...drawable,
      file: `${ANDROID_RESOURCES}/drawable-${density}/${name}.png`,
      sizePixels: sizeDp * scale,
    }))
  ),
  { file: `${IOS_ASSETS}/Logo.imageset/logo.png`, source: 'logo', sizePixels: 864 },
  {
    file: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    source: 'logo',
    sizePixels: 1024,
    cropSize: 72,
    // The App Store rejects an icon with an alpha channel.
    background: colors.primary,
  },
];

const renderImage = async (page, image) => {
  const { file, source, sizePixels, cropSize = CANVAS_SIZE, background } = image;
  const offset = (CANVAS_SIZE - cropSize) / 2;
  const svg = fs
    .readFileSync(path.join(PROJECT_ROOT, `assets/brand/${source}.svg`), 'utf8')
    .replace(/viewBox="[^"]+"/, `viewBox="${offset} ${offset} ${cropSize} ${cropSize}"`);
  await page.setViewportSize({ width: sizePixels, height: sizePixels });
  await page.setContent(`<body style="margin: 0; background: ${background ?? 'none'}">${svg}`);
  await page.screenshot({ path: path.join(PROJECT_ROOT, file), omitBackground: !background });
};

const renderImages = async () => {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await renderImage(page, image);
    }
  } finally {
    await browser.close();
  }
};

renderImages();
