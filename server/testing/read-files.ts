import { extractNext } from '../extraction/extract';
import { ExtractionQueue } from '../extraction/queue';

/** Does what a freshly started server does in the background, until no file is waiting. */
export async function readFiles(storage, options = {}) {
  const queue = new ExtractionQueue(storage);
  await queue.addChanged();
  for (const pass of ['text', 'ocr'] as const) while (await extractNext(storage, queue, pass, options));
}
