import { expect, test } from 'vitest';
import { preview, vcard } from '../testing/preview';

const first = async (...lines) => (await preview('address', vcard(...lines))).records[0];

test('quoted-printable is read with a bare parameter, in a named character set, and broken inside a character', async () => {
  expect(await first('fn;quoted-printable:B=C3=A4rtschi', 'version:2.1')).toEqual({ name: 'Bärtschi' });
  expect(await first('FN;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Zo=E9')).toEqual({ name: 'Zoé' });
  expect(await first('FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=', '=BCller')).toEqual({ name: 'Müller' });
  expect(await first('FN;ENCODING=QUOTED-PRINTABLE:M=C3=  ', '=BCller')).toEqual({ name: 'Müller' });
});

test('a card with only a company, an e-mail or the parts of a name is named after it', async () => {
  expect(await first('ORG:Sägerei Trub')).toEqual({ name: 'Sägerei Trub', kind: 'organisation' });
  expect(await first('EMAIL:info@example.ch')).toEqual({ name: 'info@example.ch', email: 'info@example.ch' });
  expect(await first('N:Müller;Ueli;;;')).toEqual({ name: 'Ueli Müller', familyName: 'Müller' });
});

test('a broken line loses that line and not its card', async () => {
  const text =
    vcard('FN:Ueli', 'no colon here', 'NOTE;CHARSET=NONSENSE;QUOTED-PRINTABLE:a', 'TEL:144') + vcard('NOTE:x');
  expect(await preview('address', text)).toMatchObject({
    records: [{ name: 'Ueli', phone: '144' }],
    remarks: [
      [3, 'broken_line'],
      [4, 'broken_line'],
      [7, 'no_name'],
    ],
  });
});

test('a card without its end takes nothing from the next', async () => {
  const { records, remarks } = await preview('address', `BEGIN:VCARD\nFN:Ueli\n${vcard('FN:Res')}`);
  expect([records, remarks]).toEqual([[{ name: 'Ueli' }, { name: 'Res' }], [[1, 'cut_off']]]);
});

test('labels are kept, a fax is never the main number, and what has no field goes into the notes', async () => {
  const card = await first(
    'VERSION:4.0',
    'FN:Ueli',
    '  Müller',
    'TEL;TYPE="work,fax":034 555 01 09',
    'TEL;VALUE=uri;TYPE=cell:tel:+41-79-555-01-02',
    'item1.TEL:034 555 01 03',
    'item1.X-ABLabel:Alp',
    'ADR;TYPE=work:;;Dorf 4\\, Haus B;Trub;;3556;',
    'PHOTO;BASE64:AAAA',
    'BBBB',
    'BDAY:1980-03-22',
    'NOTE:Schlüssel\\nbeim Nachbarn',
  );
  expect(card).toEqual({
    name: 'Ueli Müller',
    phone: '+41-79-555-01-02',
    phoneLabel: 'Mobile',
    postalLabel: 'Work',
    morePhones: [
      { label: 'Fax', value: '034 555 01 09' },
      { label: 'Alp', value: '034 555 01 03' },
    ],
    street: 'Dorf 4, Haus B',
    postcode: '3556',
    town: 'Trub',
    notes: 'Schlüssel\nbeim Nachbarn\nBirthday: 1980-03-22',
  });
});
