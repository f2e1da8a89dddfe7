import { createCanvas } from '@napi-rs/canvas';
import { extractText, getDocumentProxy } from 'unpdf';
import { expect, test } from 'vitest';
import { reportPdf } from './report-pdf';

const pdfOf = (...blocks) => reportPdf({ title: 'Hours', lines: [], blocks }, createCanvas(1, 1));
const amount = (value) => ({ text: String(value), value });

test('a long table goes on under its column names, and loses no row', async () => {
  const rows = Array.from({ length: 120 }, (_, index) => [`Project ${index}`, amount(index)]);
  const table = {
    heading: 'All',
    columns: ['Name', 'Sum'],
    textColumns: 1,
    rows,
    total: ['Total', amount(7140)],
    bars: true,
  };
  const { text: pages } = await extractText(await pdfOf(table));
  expect(pages).toHaveLength(3);
  for (const page of pages) expect(page).toContain('Name Sum');
  expect(pages.join('\n').match(/Project \d+ \d+/g)).toHaveLength(120);
  expect(pages[2]).toContain('Total 7140');
});

test('a short row is never split between pages, and a double name breaks at its dash', async () => {
  const name = `${'x'.repeat(60)}–${'y'.repeat(70)}\nend`;
  const table = { heading: 'All', columns: ['Name', 'Sum'], textColumns: 1, rows: Array(60).fill([name, amount(1)]) };
  const { text: pages } = await extractText(await pdfOf(table));
  expect(pages).toHaveLength(4);
  for (const page of pages) expect(page).toMatch(/Name Sum\n(x+– 1\ny+\nend\n)+\d \/ 4$/);
});

test('text longer than a line or a page stays on the paper', async () => {
  const note = `${'w'.repeat(3000)} ${'Fichte '.repeat(1000)}`;
  const table = { heading: 'Entries', columns: ['Note', 'Sum'], textColumns: 1, rows: [[note, amount(1)]] };
  const pdf = await getDocumentProxy(await pdfOf(table, { heading: 'Findings', text: note }));
  const items = [];
  for (let page = 1; page <= pdf.numPages; page++)
    items.push(...(await (await pdf.getPage(page)).getTextContent()).items);
  const text = items.map(({ str }) => str).join('');
  expect([text.match(/w/g).length, text.match(/Fichte/g).length]).toEqual([6000, 2000]);
  expect(items.filter(({ transform: [, , , , x, y], width }) => x + width > 551 || y < 20)).toEqual([]);
});

test('letters that Helvetica lacks are painted, and the line can still be found', async () => {
  const bytes = await pdfOf({ heading: 'Parties', text: 'Ivan Šimić\nЖенева 🌲\nSa\u0308gerei \u22121:00' });
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/SMask /g),
  ).toHaveLength(2);
  expect((await extractText(bytes, { mergePages: true })).text).toMatch(/Ivan Šimic.*Sägerei –1:00/s);
});
