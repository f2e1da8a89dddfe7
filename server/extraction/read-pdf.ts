import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { createCanvas } from '@napi-rs/canvas';
import { getDocument, OPS, type PDFDocumentProxy, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import sharp, { type Sharp } from 'sharp';
import type { Report } from './messages';
import { OCR_PIXELS, type Ocr } from './ocr';
import { enteredText, isNonsense, mended, printedText } from './page-text';
import { THUMBNAIL_PIXELS, thumbnailOf } from './thumbnail';

const ASSETS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));
/** A scanner may stamp a line of real text on a page that is otherwise a picture. */
const STAMP_LENGTH = 100;
/** A signing service or a portal adds a paragraph. The picture must then be as large as a scan, and no mere logo. */
const FOOTER_LENGTH = 1000;
const SCAN_PIXELS = 500_000;

async function open(path: string): Promise<PDFDocumentProxy> {
  const { buffer, byteOffset, length } = await readFile(path);
  return getDocument({
    data: new Uint8Array(buffer, byteOffset, length),
    isEvalSupported: false,
    // Without its WebAssembly decoders, a black-and-white scan is blank.
    wasmUrl: `${ASSETS}/wasm/`,
    standardFontDataUrl: `${ASSETS}/standard_fonts/`,
    cMapUrl: `${ASSETS}/cmaps/`,
  }).promise;
}

async function draw(page: PDFPageProxy, longSide: number): Promise<Sharp> {
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: longSide / Math.max(natural.width, natural.height) });
  const [width, height] = [Math.ceil(viewport.width), Math.ceil(viewport.height)];
  const canvas = createCanvas(width, height);
  await page.render({ canvas: canvas as never, viewport }).promise;
  return sharp(canvas.getContext('2d').getImageData(0, 0, width, height).data, { raw: { width, height, channels: 4 } });
}

async function picturePixels(page: PDFPageProxy): Promise<number> {
  const { fnArray, argsArray } = await page.getOperatorList();
  let pixels = 0;
  for (const [index, op] of fnArray.entries()) {
    const args = argsArray[index];
    if (op === OPS.paintImageXObject) pixels += args[1] * args[2];
    if (op === OPS.paintImageMaskXObject) pixels += args[0].width * args[0].height;
  }
  return pixels;
}

/** Whether the page shows words that its text lacks. */
async function needsOcr(page: PDFPageProxy, text: string): Promise<boolean> {
  if (text.length === 0 || isNonsense(text)) return true;
  if (text.length > FOOTER_LENGTH) return false;
  const pixels = await picturePixels(page);
  return text.length > STAMP_LENGTH ? pixels >= SCAN_PIXELS : pixels > 0;
}

/** The real text comes first, then the thumbnail, then the scans: what is cheapest is safest from the limits. */
export async function readPdf(path: string, ocr: Ocr | undefined, report: Report): Promise<void> {
  const pdf = await open(path);
  await report({ pages: pdf.numPages });
  const scans: PDFPageProxy[] = [];
  // Nonsense comes last, or that of a long file would fill the cap before OCR has added a word.
  const doubtful: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const text = await printedText(page);
    if (isNonsense(text)) doubtful.push(text);
    else await report({ text: mended(text) });
    await report({ text: await enteredText(page) });
    if (await needsOcr(page, text)) scans.push(page);
    if (scans.length > 0 && !ocr) return report({ needsOcr: true });
    page.cleanup();
  }
  await report({ thumbnail: await thumbnailOf(await draw(await pdf.getPage(1), THUMBNAIL_PIXELS * 3)) });
  for (const page of scans) {
    await report({ text: await ocr!.read(await draw(page, OCR_PIXELS)) });
    page.cleanup();
  }
  for (const text of doubtful) await report({ text });
}
