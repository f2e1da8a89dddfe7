import sharp, { type Sharp } from 'sharp';
import type { Report } from './messages';
import type { Ocr } from './ocr';
import { thumbnailOf } from './thumbnail';

export async function readImage(path: string, ocr: Ocr, report: Report): Promise<void> {
  const open = (page: number): Sharp => sharp(path, { page, failOn: 'error' }).autoOrient();
  const metadata = await open(0).metadata();
  // A scanner's TIFF has pages. Those of the other formats are the frames of a film.
  const pages = metadata.format === 'tiff' ? (metadata.pages ?? 1) : 1;
  await report({ pages, thumbnail: await thumbnailOf(open(0)) });
  for (let page = 0; page < pages; page++) await report({ text: await ocr.read(open(page)) });
}
