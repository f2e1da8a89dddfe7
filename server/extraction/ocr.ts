import { copyFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import Tesseract from 'tesseract.js';
import { mended } from './page-text';

const LANGUAGES = ['deu', 'fra', 'ita'];
/** The long side of a page: A4 at about 220 dpi. */
export const OCR_PIXELS = 2600;
const SAMPLE_PIXELS = 700;
const TURNS = [0, 90, 270, 180];
/** Tesseract's confidence, out of 100. A page that lies on its side or head stays well under these. */
const SURE = 75;
const LEGIBLE = 55;

async function startWorker(folder: string): Promise<Tesseract.Worker> {
  // Tesseract takes its languages from one folder, and each comes in a package of its own.
  const { resolve } = createRequire(import.meta.url);
  for (const language of LANGUAGES) {
    const name = `${language}.traineddata.gz`;
    await copyFile(resolve(`@tesseract.js-data/${language}/4.0.0_best_int/${name}`), join(folder, name));
  }
  const worker = await Tesseract.createWorker(LANGUAGES, Tesseract.OEM.LSTM_ONLY, {
    langPath: folder,
    cacheMethod: 'none',
  });
  // Sauvola's method follows the light across a photographed page. One threshold for all would lose what lies in shadow.
  await worker.setParameters({ thresholding_method: '2' });
  return worker;
}

/** In a photo of a forest, or of a page on a lorry's seat, most of what Tesseract sees is noise. */
function sureWords({ blocks }: Tesseract.Page): string {
  const lines = (blocks ?? []).flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines));
  const words = lines
    .flatMap(({ words }) => words)
    .filter(({ confidence, text }) => confidence >= SURE && text.length > 3);
  return words.map(({ text }) => text).join(' ');
}

/** Reads pictures of pages in German, French and Italian, whichever way up they are. */
export class Ocr {
  private worker: Promise<Tesseract.Worker> | undefined;

  constructor(private readonly scratch: string) {}

  async read(picture: Sharp): Promise<string> {
    const { data, info } = await picture
      .resize(OCR_PIXELS, OCR_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .greyscale()
      .png({ compressionLevel: 1 })
      .toBuffer({ resolveWithObject: true });
    // A piece from the middle tells which way is up, in a fraction of the time that the page takes.
    const [width, height] = [Math.min(info.width, SAMPLE_PIXELS), Math.min(info.height, SAMPLE_PIXELS)];
    const middle = { left: (info.width - width) >> 1, top: (info.height - height) >> 1, width, height };
    const sample = await this.readBestTurn(await sharp(data).extract(middle).toBuffer(), TURNS);
    const sure = sample.page.confidence >= SURE && sureWords(sample.page).length > 20;
    const { page } = await this.readBestTurn(data, sure ? [sample.turn] : TURNS);
    return page.confidence >= LEGIBLE && sureWords(page) ? mended(page.text) : sureWords(page);
  }

  private async readBestTurn(png: Buffer, turns: readonly number[]): Promise<{ turn: number; page: Tesseract.Page }> {
    const worker = await (this.worker ??= startWorker(this.scratch));
    let best: { turn: number; page: Tesseract.Page; score: number } | undefined;
    for (const turn of turns) {
      const { data: page } = await worker.recognize(await sharp(png).rotate(turn).toBuffer(), {}, { blocks: true });
      const score = sureWords(page).length;
      if (!best || score > best.score) best = { turn, page, score };
      if (page.confidence >= SURE && score > 0) break;
    }
    return best!;
  }
}
