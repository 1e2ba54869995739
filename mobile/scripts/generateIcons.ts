// Writes the launcher, notification and splash images of both native projects.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { brandColors, darkColors } from '@dutymark/theme';
import sharp from 'sharp';

/** Lucide's map-pin-check (ISC licence), on a 24 × 24 grid. */
const GLYPH_SHAPES = `
  <path d="M19.43 12.935c.357-.967.57-1.955.57-2.935a8 8 0 0 0-16 0c0 4.993 5.539 10.193 7.399 11.799a1 1 0 0 0 1.202 0 32 32 0 0 0 .813-.728"/>
  <circle cx="12" cy="10" r="3"/>
  <path d="m16 18 2 2 4-4"/>`;
const GLYPH_GRID_SIZE = 24;

const IOS_ASSET_DIRECTORY = 'ios/Dutymark/Images.xcassets';
const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** Lengths are in points; the image has `size * scale` pixels a side. */
interface IconOptions {
  size: number;
  glyphSize: number;
  scale?: number;
  glyphColor?: string;
  /** Draws the brand colour behind the glyph. Without it, the background is transparent. */
  backgroundRadius?: number;
}

async function writeIcon(
  filePath: string,
  {
    size,
    glyphSize,
    scale = 1,
    glyphColor = brandColors.onGradient,
    backgroundRadius,
  }: IconOptions,
): Promise<void> {
  const glyphOffset = (size - glyphSize) / 2;
  const fill = backgroundRadius === undefined ? 'none' : brandColors.gradientStart;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}"
      width="${size * scale}" height="${size * scale}">
      <rect width="${size}" height="${size}" rx="${backgroundRadius ?? 0}" fill="${fill}"/>
      <g transform="translate(${glyphOffset} ${glyphOffset}) scale(${glyphSize / GLYPH_GRID_SIZE})"
        fill="none" stroke="${glyphColor}" stroke-width="2" stroke-linecap="round"
        stroke-linejoin="round">${GLYPH_SHAPES}</g>
    </svg>`;
  const image = sharp(Buffer.from(svg.trim()));
  mkdirSync(path.dirname(filePath), { recursive: true });
  // App Store Connect refuses an app icon that has an alpha channel.
  await (backgroundRadius === 0 ? image.removeAlpha() : image).toFile(filePath);
}

async function writeIosIcons(): Promise<void> {
  const appIconSizes = { size: 1024, glyphSize: 620 };
  await writeIcon(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, {
    ...appIconSizes,
    backgroundRadius: 0,
  });
  await writeIcon(`${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIconDark.png`, {
    ...appIconSizes,
    glyphColor: darkColors.accent,
  });
  for (const scale of [1, 2, 3]) {
    await writeIcon(`${IOS_ASSET_DIRECTORY}/BootSplashLogo.imageset/logo@${scale}x.png`, {
      size: 104,
      glyphSize: 104,
      scale,
    });
  }
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    const icons = {
      [`mipmap-${density}/ic_launcher`]: { size: 48, glyphSize: 29, backgroundRadius: 12 },
      // A launcher's mask shows at most the central 72 dp of this layer.
      [`mipmap-${density}/ic_launcher_foreground`]: { size: 108, glyphSize: 42 },
      [`drawable-${density}/ic_notification`]: { size: 24, glyphSize: 24 },
      [`drawable-${density}/bootsplash_logo`]: { size: 288, glyphSize: 104 },
    };
    for (const [name, options] of Object.entries(icons)) {
      await writeIcon(`${ANDROID_RESOURCE_DIRECTORY}/${name}.png`, { ...options, scale });
    }
  }
}

void Promise.all([writeIosIcons(), writeAndroidIcons()]);
