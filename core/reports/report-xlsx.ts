import { strToU8, zipSync } from 'fflate';
import type { Html } from './html';
import { rowsOf, type Report, type Table } from './report';
import { xml, xmlFile } from './xml';

// Written here, since sharing the importer's spreadsheet library would make the browser load it at start-up.

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const PARTS = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const CONTENT_TYPES = xml`<Types xmlns="${SCHEMAS}/package/2006/content-types">
  <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
  <Override PartName="/xl/workbook.xml" ContentType="${PARTS}.sheet.main+xml"/>
  <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${PARTS}.worksheet+xml"/>
</Types>`;

const WORKBOOK = xml`<workbook xmlns="${SPREADSHEET}" xmlns:r="${RELATIONS}">
  <sheets><sheet name="1" sheetId="1" r:id="rId1"/></sheets>
</workbook>`;

const linkTo = (type: string, target: string): Html =>
  xml`<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
    <Relationship Id="rId1" Type="${RELATIONS}/${type}" Target="${target}"/>
  </Relationships>`;

function columnName(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnName(Math.floor(index / 26) - 1) + letter;
}

/** An inline string is never run as a formula. */
function cellXml(value: string | number, place: string): Html | undefined {
  if (typeof value === 'number') return xml`<c r="${place}"><v>${value}</v></c>`;
  return value ? xml`<c r="${place}" t="inlineStr"><is><t xml:space="preserve">${value}</t></is></c>` : undefined;
}

/** One sheet with the same rows as the CSV. */
export function reportXlsx(report: Report<Table>): Uint8Array {
  const rows = rowsOf(report).map((values, index) => {
    const cells = values.map((value, column) => cellXml(value, `${columnName(column)}${index + 1}`));
    return xml`<row r="${index + 1}">${cells}</row>`;
  });
  const sheet = xml`<worksheet xmlns="${SPREADSHEET}">
    <cols><col min="1" max="26" width="16" customWidth="1"/></cols>
    <sheetData>${rows}</sheetData>
  </worksheet>`;
  const file = (root: Html): Uint8Array => strToU8(xmlFile(root));
  return zipSync({
    '[Content_Types].xml': file(CONTENT_TYPES),
    '_rels/.rels': file(linkTo('officeDocument', 'xl/workbook.xml')),
    'xl/workbook.xml': file(WORKBOOK),
    'xl/_rels/workbook.xml.rels': file(linkTo('worksheet', 'worksheets/sheet1.xml')),
    'xl/worksheets/sheet1.xml': file(sheet),
  });
}
