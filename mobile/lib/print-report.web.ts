import type * as Phone from './print-report';

/** A browser can print HTML, but hands no file back. */
export const printReport: typeof Phone.printReport = async (report) => {
  const { reportPdf } = await import('./pdf-writers');
  return reportPdf(report, document.createElement('canvas'));
};
