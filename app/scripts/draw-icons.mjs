// Draws the mark (LOOK.md) as the icons and splash images of the phone projects and the desktop page.
import { writeFileSync } from 'node:fs';
import { FRAMES } from 'hamdigi-core/protocol/tables.js';
import { PNG } from 'pngjs';

const GOLD = '#e0ad5c';
const { tones } = FRAMES[8].syncs[0];

/** The bars in a square of side `size`, of which the mark fills the middle `share`. */
function bars(size, share) {
  const unit = (size * share) / tones.length;
  const margin = (size * (1 - share)) / 2;
  return tones.map((tone, symbol) => ({
    x: margin + symbol * unit,
    y: margin + (tones.length - 0.9 - tone) * unit,
    width: unit,
    height: 0.8 * unit,
  }));
}

const short = number => Number(number.toFixed(2));
const pathData = (size, share) =>
  bars(size, share)
    .map(({ x, y, width, height }) => `M${short(x)},${short(y)}h${short(width)}v${short(height)}h-${short(width)}z`)
    .join('');

const vectorDrawable = (size, share, color) => `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp" android:viewportWidth="${size}" android:viewportHeight="${size}">
    <path android:fillColor="${color}" android:pathData="${pathData(size, share)}" />
</vector>
`;

const svg = (size, share) => `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
  <rect width="${size}" height="${size}" rx="4" /><path fill="${GOLD}" d="${pathData(size, share)}" />
</svg>
`;

/** Gold on black. The App Store refuses an icon that has an alpha channel. */
function png(size, share) {
  const image = new PNG({ width: size, height: size });
  image.data.fill('000000ff', 'hex');
  for (const { x, y, width, height } of bars(size, share)) {
    for (let row = Math.round(y); row < Math.round(y + height); row++) {
      const [start, end] = [x, x + width].map(column => 4 * (row * size + Math.round(column)));
      image.data.fill(`${GOLD.slice(1)}ff`, start, end, 'hex');
    }
  }
  return PNG.sync.write(image, { colorType: 2 });
}

const IMAGES = {
  // A launcher may crop to a circle 66 units across.
  'android/app/src/main/res/drawable/ic_mark.xml': vectorDrawable(108, 0.44, GOLD),
  'android/app/src/main/res/drawable/ic_notification.xml': vectorDrawable(24, 0.875, '#ffffff'),
  'ios/Hamdigi/Images.xcassets/AppIcon.appiconset/icon.png': png(1024, 0.64),
  'ios/Hamdigi/Images.xcassets/LaunchMark.imageset/mark.png': png(252, 1),
  'web/icon.svg': svg(32, 0.75),
};

for (const [path, content] of Object.entries(IMAGES)) writeFileSync(new URL(`../${path}`, import.meta.url), content);
