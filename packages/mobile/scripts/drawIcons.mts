// `npm run icons -w @softpedal/mobile`: draws the app icon, the notification
// icon and the launch image of both platforms from the one mark.

import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { logo, themes } from '@softpedal/shared';
import sharp, { type Sharp } from 'sharp';

const IOS = path.resolve(
  import.meta.dirname,
  '../ios/Softpedal/Images.xcassets'
);
const ANDROID = path.resolve(
  import.meta.dirname,
  '../android/app/src/main/res/drawable'
);
const { accentFill, onFill } = themes.light.colors;

const riders = logo.riders
  .map(({ cx, cy, r: radius }) => {
    const halfCircle = (dx: number): string =>
      `a${radius},${radius} 0 1,0 ${dx},0`;
    return `M${cx - radius},${cy}${halfCircle(2 * radius)}${halfCircle(-2 * radius)}`;
  })
  .join('');

function drawPng(pixels: number, cornerRadius: number): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerRadius}" fill="${accentFill}"/>
      <path d="${logo.road}" fill="none" stroke="${onFill}" stroke-width="${logo.roadWidth}"/>
      <path d="${riders}" fill="${onFill}"/>
    </svg>`)
  );
}

/** `margin` is the room around the mark's square, in the mark's own units. */
function drawVector(dp: number, margin: number): string {
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp"
    android:viewportWidth="${100 + 2 * margin}" android:viewportHeight="${100 + 2 * margin}">
    <group android:translateX="${margin}" android:translateY="${margin}">
        <path android:strokeColor="${onFill}" android:strokeWidth="${logo.roadWidth}" android:pathData="${logo.road}" />
        <path android:fillColor="${onFill}" android:pathData="${riders}" />
    </group>
</vector>
`;
}

// The App Store refuses an icon with an alpha channel.
await drawPng(1024, 0)
  .removeAlpha()
  .toFile(`${IOS}/AppIcon.appiconset/icon.png`);
await drawPng(288, 24).toFile(`${IOS}/LaunchMark.imageset/mark.png`);
await writeFile(`${ANDROID}/ic_launcher_mark.xml`, drawVector(108, 25));
await writeFile(`${ANDROID}/ic_notification.xml`, drawVector(24, -16));
