import { toBase64 } from '@exodus/bytes/base64.js';
import { printPage } from '@forestry/core/reports/html';
import type { Report } from '@forestry/core/reports/report';
import { reportHtml } from '@forestry/core/reports/report-html';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { withLetterhead } from './letterhead';
import { PAPER } from './paper';

/** A report as the bytes of a PDF, made on the device. */
export async function printReport(report: Report): Promise<Uint8Array> {
  const body = reportHtml(await withLetterhead(report), toBase64);
  const { uri } = await printToFileAsync({ html: printPage(report.title, body), ...PAPER });
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
