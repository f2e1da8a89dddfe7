import fc from 'fast-check';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { LIMITS } from '../wire/limits';
import { ImportFailure } from './remarks';
import { bytesOf, calendar, preview, todo, vcard } from './testing/preview';

const refusal = (entity, content) =>
  preview(entity, content).then(
    () => 'accepted',
    ({ code }) => code,
  );

test.each([
  ['address', '', 'empty'],
  ['address', ' \n;;\n', 'empty'],
  ['address', 'Name;Preis;Menge\nKette;45;2', 'not_addresses'],
  ['address', 'Dear Ueli,\nthe timber is ready.', 'not_addresses'],
  ['address', '%PDF-1.7\nName;Ort', 'not_addresses'],
  ['address', calendar(todo('SUMMARY:Zaun')), 'not_addresses'],
  ['address', 'Aufgabe;Fällig\nZaun;3.4.2027', 'not_addresses'],
  ['address', 'PK\x03\x04 and no more', 'unreadable'],
  ['task', vcard('FN:Ueli'), 'not_tasks'],
  ['task', 'Title,First Name,Last Name,Notes\nMr.,Ueli,Müller,', 'not_tasks'],
  ['task', 'Name;Preis\nKette;45', 'not_tasks'],
  ['task', calendar('BEGIN:VEVENT', 'SUMMARY:Sitzung', 'END:VEVENT'), 'not_tasks'],
])('as a list of type %s, %j is refused as %s', async (entity, content, code) => {
  expect(await refusal(entity, content)).toBe(code);
});

test('a file past a limit is refused', async () => {
  expect(await refusal('address', new Uint8Array(LIMITS.importBytes + 1))).toBe('too_large');
  expect(await refusal('task', `Task\n${'a\n'.repeat(LIMITS.importRecords + 1)}`)).toBe('too_many');
  expect(await refusal('address', vcard('FN:a').repeat(LIMITS.importRecords + 1))).toBe('too_many');
  expect(await refusal('address', `Name;Ort\nUeli${';'.repeat(1000)}x`)).toBe('too_wide');

  const zip = zipSync({ 'xl/workbook.xml': bytesOf('x') }, { level: 0 });
  const directory = Buffer.from(zip).indexOf('PK\x01\x02');
  new DataView(zip.buffer).setUint32(directory + 24, LIMITS.importUnpackedBytes + 1, true);
  expect(await refusal('address', zip)).toBe('too_large_unpacked');
});

test('a damaged file gives a preview or a refusal, never a crash', async () => {
  const files = fc.constantFrom(
    ['address', vcard('FN;QUOTED-PRINTABLE;CHARSET=UTF-8:B=C3=A4r', 'item1.TEL:144', 'ADR:;;a;b', 'item1.X-ABLabel:x')],
    ['address', 'Name;Ort;Tel\n"A";Trub;144\nB;"Bern";145'],
    ['task', 'Aufgabe;Fällig;Zeit\nZaun;3.4.2027;14:00'],
    [
      'task',
      calendar(
        todo('UID:a', 'SUMMARY:a', 'DUE;TZID=Europe/Rome:20270403T070000', 'RRULE:FREQ=DAILY', 'EXDATE:20270403'),
      ),
    ],
  );
  await fc.assert(
    fc.asyncProperty(files, fc.nat(), fc.nat(9), fc.string({ maxLength: 3 }), async ([entity, text], at, cut, put) => {
      const damaged = text.slice(0, at % text.length) + put + text.slice((at % text.length) + cut);
      await preview(entity, damaged).catch((error) => expect(error).toBeInstanceOf(ImportFailure));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
