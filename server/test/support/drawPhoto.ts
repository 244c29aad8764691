import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';
import type { TextLine } from '../../src/recognition/TextRecognizer';
import { layOutText, TEXT_HEIGHT } from './layOutText';

const FONTS_DIRECTORY = path.join(__dirname, '../../../assets/fonts');
const FONTS = {
  mono: { name: 'IBM Plex Mono Medium', fileName: 'IBMPlexMono-Medium.ttf', size: 30 },
  sans: { name: 'Plus Jakarta Sans Medium', fileName: 'PlusJakartaSans-Medium.ttf', size: 28 },
};
const MARGIN = 60;

interface PhotoOptions {
  font?: keyof typeof FONTS;
  /** Clockwise, in degrees. */
  rotation?: number;
}

function drawLine(line: TextLine, font: keyof typeof FONTS): OverlayOptions {
  const { name, fileName, size } = FONTS[font];
  return {
    input: {
      text: {
        text: line.text.replaceAll('&', '&amp;'),
        font: `${name} ${Math.round((size * line.height) / TEXT_HEIGHT)}`,
        fontfile: path.join(FONTS_DIRECTORY, fileName),
        rgba: true,
      },
    },
    left: line.left,
    top: Math.round(line.centerY - line.height / 2),
  };
}

/** Returns a JPEG of `text`, in the layout of `layOutText`, on a sheet that lies on a table. */
export async function drawPhoto(
  text: string,
  { font = 'sans', rotation = 2 }: PhotoOptions = {},
): Promise<Buffer> {
  const lines = layOutText(text);
  const width = Math.ceil(Math.max(0, ...lines.map(({ right }) => right))) + MARGIN;
  const height = Math.max(0, ...lines.map(({ centerY }) => centerY)) + MARGIN;
  const sheet = await sharp({ create: { width, height, channels: 3, background: '#f1eee6' } })
    .composite(lines.map(line => drawLine(line, font)))
    .png({ compressionLevel: 0 })
    .toBuffer();
  return sharp(sheet).rotate(rotation, { background: '#8f6f50' }).jpeg({ quality: 80 }).toBuffer();
}
