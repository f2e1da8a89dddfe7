// The worker starts while the rest loads. The library comes before its viewer, which finds it in a global.
import { worker } from './worker';
import './iterable-streams';
import {
  AnnotationMode,
  getDocument,
  GlobalWorkerOptions,
  PasswordResponses,
  PDFDataRangeTransport,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { EventBus, PDFFindController, PDFLinkService, PDFViewer } from 'pdfjs-dist/legacy/web/pdf_viewer.mjs';
import type { Zoom } from './gestures';
import { fromBase64, on, readRange, report } from './host';

/** The build fills this in with pdf.js's fonts and decoders, in base64. */
declare const PDF_DATA: Record<string, string>;

const CHUNK_BYTES = 2 ** 18;
const REDRAW_DELAY_MS = 200;
const FIT = 'page-width';

class BundledData {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const data = PDF_DATA[filename];
    if (!data) throw new Error(`The viewer does not include ${filename}`);
    return fromBase64(data);
  }
}

/** Only the parts of the file that the pages in view need are read, so a large plan opens at once. */
class FilePieces extends PDFDataRangeTransport {
  override requestDataRange(begin: number, end: number): void {
    void readRange(begin, end).then((bytes) => this.onDataRange(begin, bytes));
  }
}

function load(size: number): ReturnType<typeof getDocument> {
  GlobalWorkerOptions.workerPort = worker;
  const task = getDocument({
    range: new FilePieces(size, null),
    rangeChunkSize: CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    BinaryDataFactory: BundledData,
    useWorkerFetch: false,
    isEvalSupported: false,
  });
  task.onPassword = (unlock: (password: string) => void, reason: number) => {
    const stop = on('password', ({ password }) => (stop(), unlock(password)));
    report({ type: 'locked', wrong: reason === PasswordResponses.INCORRECT_PASSWORD });
  };
  return task;
}

export async function showPdf(container: HTMLDivElement, size: number): Promise<Zoom> {
  const task = load(size);
  const eventBus = new EventBus();
  const linkService = new PDFLinkService({ eventBus });
  linkService.externalLinkEnabled = false;
  const findController = new PDFFindController({ eventBus, linkService });
  const viewer = new PDFViewer({
    container,
    eventBus,
    linkService,
    findController,
    annotationMode: AnnotationMode.ENABLE,
    removePageBorders: true,
  });
  linkService.setViewer(viewer);

  const reportPage = (): void => report({ type: 'shown', page: viewer.currentPageNumber, pages: viewer.pagesCount });
  const fit = (): void => void (viewer.currentScaleValue = FIT);
  eventBus.on('pagesinit', fit);
  eventBus.on('pagechanging', reportPage);
  eventBus.on('pagerendered', reportPage, { once: true });
  window.addEventListener('resize', () => viewer.currentScaleValue === FIT && fit());
  on('page', ({ page }) => (viewer.currentPageNumber = page));
  on('turn', () => {
    viewer.pagesRotation = (viewer.pagesRotation + 90) % 360;
    fit();
  });
  on('find', ({ words }) => eventBus.dispatch('find', { type: '', query: words, highlightAll: true }));

  const pdf = await task.promise;
  await pdf.getPage(1);
  viewer.setDocument(pdf);
  linkService.setDocument(pdf);
  return (scaleFactor, origin = [innerWidth / 2, innerHeight / 2]) =>
    viewer.updateScale({ scaleFactor, origin, drawingDelay: REDRAW_DELAY_MS });
}
