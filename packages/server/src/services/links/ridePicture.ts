// The picture that chat apps show for a ride's link. It brings its own font,
// since a server may have none.

import path from 'node:path';
import { themes } from '@softpedal/shared';
import escapeMarkup from 'escape-html';
import sharp from 'sharp';
import type { TaskContext } from '../../context';

const SIZE = { width: 1200, height: 630 };
const MARGIN = 64;
const SKETCH_WIDTH = 500;
const FONT_FILE = path.join(import.meta.dirname, 'font/Inter-Bold.ttf');
/** What the font lacks, such as emoji, would be drawn as boxes. */
const NOT_IN_FONT = /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic} -~¡-ÿ‐-‧€→]/gu;

const { colors } = themes.light;

export interface RidePicture {
  title: string;
  /** The first is stressed. */
  details: string[];
  /** From `sketchRoutes`. */
  sketch: string;
}

function line(text: string, color: string, size: number): string {
  const drawable = text
    .normalize()
    .replace(NOT_IN_FONT, ' ')
    .replace(/ +/g, ' ')
    .trim();
  return `<span color="${color}" font="${size}">${escapeMarkup(drawable)}</span>`;
}

function drawText(
  lines: string[],
  width: number,
  height: number
): Promise<Buffer> {
  return sharp({
    text: {
      text: lines.join('\n<span font="10"> </span>\n'),
      font: 'Inter Bold',
      fontfile: FONT_FILE,
      width,
      wrap: 'word-char',
      rgba: true,
    },
  })
    .resize({ width, height, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer();
}

function drawSketch(sketch: string): Buffer {
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${SKETCH_WIDTH}" height="${SIZE.height}">
      <rect width="100%" height="100%" fill="${colors.accentFill}"/>
      <path d="${sketch}" transform="translate(${SKETCH_WIDTH / 2} ${SIZE.height / 2}) scale(1.9)"
        fill="none" stroke="${colors.onFill}" stroke-width="6"
        stroke-linecap="round" stroke-linejoin="round"/>
    </svg>`);
}

export async function drawRidePicture(
  _context: TaskContext,
  { title, details, sketch }: RidePicture
): Promise<Buffer> {
  const sketchLeft = SIZE.width - (sketch ? SKETCH_WIDTH : 0);
  const width = sketchLeft - 2 * MARGIN;
  const words = [
    line(title, colors.text, title.length > 40 ? 48 : 68),
    ...details.map((detail, index) =>
      line(detail, index === 0 ? colors.text : colors.quiet, 32)
    ),
  ];
  const brand = [line('Softpedal', colors.accent, 36)];

  const layers = [
    { input: await drawText(words, width, 430), left: MARGIN, top: MARGIN },
    { input: await drawText(brand, width, 40), left: MARGIN, top: 535 },
  ];
  if (sketch)
    layers.push({ input: drawSketch(sketch), left: sketchLeft, top: 0 });
  return sharp({ create: { ...SIZE, channels: 3, background: colors.ground } })
    .composite(layers)
    .png()
    .toBuffer();
}
