import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';

/** A PDF with one line on each page. */
export async function pdfOf(lines, { password = '' } = {}) {
  const pdf = await PDFDocument.create();
  for (const line of lines) pdf.addPage().drawText(line, { x: 60, y: 760, size: 20 });
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: `${password} owner` });
  return Buffer.from(await pdf.save());
}

/** A black-and-white page as a scanner or a fax stores it (CCITT group 4). Its upper half is black. */
export async function faxPdf() {
  const [width, height] = [200, 200];
  const pixels = Buffer.alloc(width * height, 255).fill(0, 0, (width * height) / 2);
  const tiff = await sharp(pixels, { raw: { width, height, channels: 1 } })
    .toColourspace('b-w')
    .tiff({ compression: 'ccittfax4', bitdepth: 1, miniswhite: true, tileHeight: 256 })
    .toBuffer();
  // The one strip lies between the header and the directory.
  const strip = tiff.subarray(8, tiff.readUInt32LE(4));
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([width, height]);
  const image = {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
  };
  const coding = { Filter: 'CCITTFaxDecode', DecodeParms: { K: -1, Columns: width, Rows: height } };
  const name = page.node.newXObject('Scan', pdf.context.register(pdf.context.stream(strip, { ...image, ...coding })));
  page.node.addContentStream(pdf.context.register(pdf.context.stream(`${width} 0 0 ${height} 0 0 cm ${name} Do`)));
  return Buffer.from(await pdf.save());
}

/** Stored 600 wide and 400 high, and meant to be seen 400 wide and 600 high. */
export const sidewaysJpeg = () =>
  sharp({ create: { width: 600, height: 400, channels: 3, background: '#2e7d32' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

export const named = (name, buffer, mimeType = 'application/pdf') => ({ name, buffer: Buffer.from(buffer), mimeType });
