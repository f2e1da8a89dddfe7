import { readFile } from 'node:fs/promises';
import { CFB, read, utils, type CellObject, type WorkSheet } from '@e965/xlsx';
import { checkedZip } from '@forestry/core/imports/tables/workbook-zip';
import { unzipSync } from 'fflate';
import mammoth from 'mammoth';
import WordExtractor from 'word-extractor';
import type { Report } from './messages';

const WORD_PART = /^word\/document\d*\.xml$/;

/** Dates and numbers as Swiss Excel shows them, where the library would write 3/1/27 and 12,480.50. */
function textOfCell(cell: CellObject): string {
  const shown = utils.format_cell(cell);
  if (cell.v instanceof Date) return cell.v.toISOString().slice(0, 10).split('-').reverse().join('.');
  return cell.t === 'n' ? shown.replace(/(?<=\d),(?=\d{3})/g, "'") : shown;
}

/** Only the cells that exist, since a sheet may claim to span billions. */
function textOfSheet(sheet: WorkSheet): string {
  const addresses = Object.keys(sheet).filter((key) => !key.startsWith('!'));
  return addresses.map((address) => textOfCell(sheet[address])).join('\t');
}

function textOfWorkbook(bytes: Buffer): string {
  const { Sheets } = read(bytes, { cellDates: true, UTC: true, cellFormula: false, cellHTML: false });
  return Object.values(Sheets).map(textOfSheet).join('\n');
}

/** docx, xlsx or ods. An archive that would unpack to more than an import may is refused by its directory. */
export async function readZippedOffice(path: string, report: Report): Promise<void> {
  const zip = checkedZip(await readFile(path));
  const buffer = Buffer.from(zip.buffer, zip.byteOffset, zip.length);
  const wordParts = unzipSync(zip, { filter: ({ name }) => WORD_PART.test(name) });
  const isWord = Object.keys(wordParts).length > 0;
  await report({ text: isWord ? (await mammoth.extractRawText({ buffer })).value : textOfWorkbook(buffer) });
}

/** doc or xls, as Office wrote them until 2007. */
export async function readOldOffice(path: string, report: Report): Promise<void> {
  const buffer = await readFile(path);
  const isWord = !!CFB.find(CFB.read(buffer, { type: 'buffer' }), '/WordDocument');
  await report({ text: isWord ? (await new WordExtractor().extract(buffer)).getBody() : textOfWorkbook(buffer) });
}
