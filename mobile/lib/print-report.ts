import { toBase64 } from '@exodus/bytes/base64.js';
import { printPage } from '@forestry/core/reports/html';
import type { Report } from '@forestry/core/reports/report';
import { reportHtml } from '@forestry/core/reports/report-html';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** In points. iOS takes its margins from here, and Android from the page's CSS. */
const A4 = { width: 595, height: 842, margins: { top: 42, right: 42, bottom: 42, left: 42 } };

/** A report as the bytes of a PDF, made on the device. */
export async function printReport(report: Report): Promise<Uint8Array> {
  const { uri } = await printToFileAsync({ html: printPage(report.title, reportHtml(report, toBase64)), ...A4 });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
