import { read, SSF, type CellObject, type WorkBook } from '@e965/xlsx';
import { unzipSync, zipSync } from 'fflate';
import { LIMITS } from '../../wire/limits';
import { unguard } from '../csv-export';
import { ImportFailure } from '../remarks';
import { tidy } from '../text';
import { addRow, type Row, type Table } from './table';

/** Packs the parts again without compression, so that none can unpack to more than the size that it declares. */
function unpacked(zip: Uint8Array): Uint8Array {
  let total = 0;
  const filter = ({ originalSize, size }: { originalSize: number; size: number }): boolean => {
    total += Math.max(originalSize, size);
    if (total > LIMITS.importUnpackedBytes) throw new ImportFailure('too_large_unpacked');
    return false;
  };
  unzipSync(zip, { filter });
  return zipSync(unzipSync(zip), { level: 0 });
}

function open(bytes: Uint8Array, zipped: boolean): WorkBook {
  try {
    const options = { dense: true, cellNF: true, cellFormula: false, cellHTML: false };
    return read(zipped ? unpacked(bytes) : bytes, { type: 'array', ...options });
  } catch (error) {
    throw error instanceof ImportFailure ? error : new ImportFailure('unreadable');
  }
}

/** A date comes as ISO text, whatever its display, and a long number with all its digits. */
function textOf(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined) return '';
  if (typeof cell.v !== 'number' || cell.t === 'e') return tidy(unguard(cell.w ?? String(cell.v)));
  if (cell.z && SSF.is_date(cell.z) && SSF.parse_date_code(cell.v)) {
    const format = cell.v < 1 ? 'hh:mm' : Number.isInteger(cell.v) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm';
    return SSF.format(format, cell.v, { date1904 });
  }
  return !cell.w || /E\+|#/.test(cell.w) ? String(cell.v) : tidy(cell.w);
}

/** Every sheet that is not blank, of an xlsx, xls or ods file. */
export function readWorkbook(bytes: Uint8Array, zipped: boolean): Table[] {
  const book = open(bytes, zipped);
  const date1904 = !!book.Workbook?.WBProps?.date1904;
  const tables = book.SheetNames.map((sheet): Table => {
    const rows: Row[] = [];
    // The arrays have holes, which `forEach` passes over.
    (book.Sheets[sheet]?.['!data'] as CellObject[][] | undefined)?.forEach((row, index) => {
      addRow(rows, index + 1, row?.map((cell) => textOf(cell, date1904)) ?? []);
    });
    return { sheet, rows, remarks: [] };
  }).filter(({ rows }) => rows.length > 0);
  return tables.length === 1
    ? [{ ...tables[0]!, sheet: undefined }]
    : tables.map((table) => ({ ...table, rows: table.rows.map((row) => ({ ...row, sheet: table.sheet })) }));
}
