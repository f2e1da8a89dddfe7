import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CaliperStream, diameterIn } from './caliper';

const sentence = (body) =>
  `$${body}*${Buffer.from(body)
    .reduce((sum, byte) => sum ^ byte)
    .toString(16)
    .toUpperCase()
    .padStart(2, '0')}`;
const line = (millimetres) => `${sentence(`PHGF,DIA,M,${millimetres},`)}\r\n`;
const diameters = (readings) => readings.map(({ diameterCm }) => diameterCm);

test('a diameter sentence gives centimetres', () => {
  expect(['$PHGF,DIA,M,277,*2A', '$PHGF,DIA,M,320,*29'].map(diameterIn)).toEqual([27.7, 32]);
});

test('other sentences and damaged ones are not diameters', () => {
  const lines = [
    ...['PHGF,SPC,2,ABC,', 'PHGF,LEN,M,500,', 'PHGF,HVV,M,320,', 'PHGF,DIA,I,320,', 'PHGF,DIA,M,,'].map(sentence),
    ...['$PHGF,DIA,M,820,*29', '$PHGF,DIA,M,320,', '320', ''],
  ];
  expect(lines.filter((text) => diameterIn(text) !== undefined)).toEqual([]);
});

test('readings are accepted from 5 to 150 cm', () => {
  const readings = new CaliperStream().take([49, 50, 1500, 1501].map(line).join(''), 0);
  expect(readings.map(({ inRange }) => inRange)).toEqual([false, true, true, false]);
});

test('the same value again within a second is ignored, and another value is not', () => {
  const stream = new CaliperStream();
  const presses = [
    [320, 0],
    [320, 600],
    [320, 1200],
    [330, 1300],
    [330, 2301],
  ];
  expect(presses.map(([millimetres, at]) => diameters(stream.take(line(millimetres), at)))).toEqual([
    [32],
    [],
    [],
    [33],
    [33],
  ]);
});

test('a sentence after a broken-off one, or after endless noise, is still read', () => {
  const stream = new CaliperStream();
  stream.take(`${'x'.repeat(100_000)}$PHGF,DIA,M,2`, 0);
  expect(diameters(stream.take(line(320), 0))).toEqual([32]);
});

test('the readings are the same wherever the pieces break, with CR, LF or both', () => {
  const values = fc.uniqueArray(fc.integer({ min: 50, max: 1500 }));
  const sizes = fc.array(fc.integer({ min: 1, max: 20 }), { minLength: 1 });
  const property = fc.property(values, sizes, fc.constantFrom('\r', '\n', '\r\n'), (sent, lengths, ending) => {
    const text = sent.map((value) => line(value).replace('\r\n', ending)).join('');
    const stream = new CaliperStream();
    const read = [];
    for (let at = 0, piece = 0; at < text.length; piece++)
      read.push(...stream.take(text.slice(at, (at += lengths[piece % lengths.length])), 0));
    expect(diameters(read)).toEqual(sent.map((value) => value / 10));
  });
  fc.assert(property, { seed: 1 });
});

test('lines with no diameter are reported, and two channels do not mix', () => {
  const unread = [];
  const stream = new CaliperStream((text) => unread.push(text));
  stream.take('$PHGF,DIA,M,', 0, 'uart');
  stream.take('D 0275\r\n', 0, 'haglof');
  expect(diameters(stream.take('320,*29\r\n', 0, 'uart'))).toEqual([32]);
  expect(unread).toEqual(['D 0275']);
});
