/** Renders the phone projects' PNG icons from the web app's icon. */
import sharp from 'sharp';

const BRAND_COLOR = '#6E1428';
const ANDROID_PIXELS_BY_DENSITY = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
const IOS_PIXELS_BY_ASSET = { 'AppIcon.appiconset': 1_024, 'SplashIcon.imageset': 576 };

function renderIcon(pixels: number) {
  return sharp('app/web/public/icon.svg').resize(pixels, pixels);
}

for (const [density, pixels] of Object.entries(ANDROID_PIXELS_BY_DENSITY))
  await renderIcon(pixels).toFile(`app/android/app/src/main/res/mipmap-${density}/ic_launcher.png`);

// The App Store refuses an icon with an alpha channel.
for (const [asset, pixels] of Object.entries(IOS_PIXELS_BY_ASSET))
  await renderIcon(pixels)
    .flatten({ background: BRAND_COLOR })
    .toFile(`app/ios/Tuition/Images.xcassets/${asset}/icon.png`);
