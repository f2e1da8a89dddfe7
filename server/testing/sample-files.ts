import { createRequire } from 'node:module';
import { PDFDocument } from '@cantoo/pdf-lib';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import sharp from 'sharp';

/** A PDF with real text: one page for each list of lines. */
export async function textPdf(...pages: string[][]) {
  const pdf = await PDFDocument.create();
  for (const lines of pages) pdf.addPage([420, 200]).drawText(lines.join('\n'), { x: 20, y: 160, size: 14 });
  return Buffer.from(await pdf.save());
}

/** A PDF whose pages are those JPEGs, as a scanner makes it. */
export async function scanPdf(...jpegs: Uint8Array[]) {
  const pdf = await PDFDocument.create();
  for (const jpeg of jpegs) {
    const picture = await pdf.embedJpg(new Uint8Array(jpeg));
    pdf.addPage([picture.width, picture.height]).drawImage(picture);
  }
  return Buffer.from(await pdf.save());
}

/** The lines on an A4 page, as a JPEG. It is drawn with the fonts that come with PDF.js, so it needs none of the system's. */
export async function photoOf(lines: string[], turn = 0) {
  const font = createRequire(import.meta.url).resolve('pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf');
  GlobalFonts.registerFromPath(font, 'Sample');
  const canvas = createCanvas(1240, 1754);
  const pen = Object.assign(canvas.getContext('2d'), { font: '24px Sample' });
  lines.forEach((line, index) => pen.fillText(line, 400, 800 + 44 * index));
  return sharp(await canvas.encode('png'))
    .flatten({ background: 'white' })
    .rotate(turn)
    .jpeg()
    .toBuffer();
}
