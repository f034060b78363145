// Renders the app icons and launch images from the lifeboat mark: npx tsx scripts/generateIcons.ts
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { CRAFT_MARKS, type MarkPath } from '../src/assets/craftMarks';
import {
  DARK_COLORS,
  ILLUSTRATION_COLORS,
  LIGHT_BANNER_COLORS,
  LIGHT_COLORS,
} from '../src/theme/colors';

const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Davit/Images.xcassets';
const ANDROID_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];
const LAUNCH_MARK_SIZE_DP = 144;

// Lengths below are in the units of the mark's path data.
const MARK_CENTER = { x: 48.5, y: 31 };
const MARK_VIEW_SIZE = 92;
const ICON_VIEW_SIZE = 112;
/** A launcher shows the middle 72 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_VIEW_SIZE = (ICON_VIEW_SIZE * 108) / 72;

function renderMaskPath({ pathData, strokeWidth, isCutout }: MarkPath): string {
  const color = isCutout ? 'black' : 'white';
  return strokeWidth
    ? `<path d="${pathData}" stroke="${color}" stroke-width="${strokeWidth}"/>`
    : `<path d="${pathData}" fill="${color}"/>`;
}

function renderSquare(size: number, attributes: string): string {
  return `<rect x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}" ${attributes}/>`;
}

/** Cutouts are transparent, because notification and themed icons use only the alpha channel. */
function renderMark(color: string): string {
  const paths = CRAFT_MARKS.LIFEBOAT.map(renderMaskPath).join('');
  return `
    <mask id="mark"><g transform="translate(${-MARK_CENTER.x} ${-MARK_CENTER.y})">${paths}</g></mask>
    ${renderSquare(MARK_VIEW_SIZE, `fill="${color}" mask="url(#mark)"`)}`;
}

/** The lifeboat on its two falls, above a wave. */
const ICON_FOREGROUND = `
  <g stroke="${ILLUSTRATION_COLORS.fall}" stroke-width="2.4">
    <path d="M-32 -90V-11M31 -90V-10"/>
    <path d="M-30 33q5 -5 10 0t10 0t10 0t10 0t10 0t10 0"/>
  </g>
  ${renderMark(LIGHT_BANNER_COLORS.mark)}`;

/** Android 7 applies no mask, so the icon includes its own rounded background. */
const LEGACY_ICON =
  renderSquare(ICON_VIEW_SIZE, `rx="22" fill="${LIGHT_BANNER_COLORS.page}"`) + ICON_FOREGROUND;

/** Rasterizes the square of side `viewSize` that is centred on the origin of `content`. */
function rasterizeSvg(content: string, viewSize: number, sizePx: number): Sharp {
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  return sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
        viewBox="${viewBox}" fill="none" stroke-linecap="round">${content}</svg>`,
    ),
  );
}

async function writePng(path: string, image: Sharp): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(path);
}

async function writeAndroidImages(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writePng(
      `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher.png`,
      rasterizeSvg(LEGACY_ICON, ICON_VIEW_SIZE, 48 * scale),
    );
    await writePng(
      `${ANDROID_DIRECTORY}/mipmap-${density}/ic_launcher_foreground.png`,
      rasterizeSvg(ICON_FOREGROUND, ADAPTIVE_VIEW_SIZE, 108 * scale),
    );
    await writePng(
      `${ANDROID_DIRECTORY}/drawable-${density}/ic_notification.png`,
      rasterizeSvg(renderMark('white'), MARK_VIEW_SIZE, 24 * scale),
    );
    await writePng(
      `${ANDROID_DIRECTORY}/drawable-${density}/launch_mark.png`,
      rasterizeSvg(renderMark('white'), MARK_VIEW_SIZE, LAUNCH_MARK_SIZE_DP * scale),
    );
  }
}

async function writeIosImages(): Promise<void> {
  // The App Store rejects an icon that has an alpha channel.
  await writePng(
    `${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`,
    rasterizeSvg(ICON_FOREGROUND, ICON_VIEW_SIZE, 1024).flatten({
      background: LIGHT_BANNER_COLORS.page,
    }),
  );
  for (const [appearance, colors] of Object.entries({ light: LIGHT_COLORS, dark: DARK_COLORS })) {
    for (const scale of IOS_SCALES) {
      await writePng(
        `${IOS_DIRECTORY}/LaunchMark.imageset/${appearance}@${scale}x.png`,
        rasterizeSvg(renderMark(colors.mark), MARK_VIEW_SIZE, LAUNCH_MARK_SIZE_DP * scale),
      );
    }
  }
}

void Promise.all([writeAndroidImages(), writeIosImages()]);
