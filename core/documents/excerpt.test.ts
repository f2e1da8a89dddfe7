import fc from 'fast-check';
import { expect, test } from 'vitest';
import { excerptOf } from './excerpt';

const shown = (text, search) =>
  excerptOf(text, search)
    .map(({ text, match }) => (match ? `[${text}]` : text))
    .join(' ');

test('marks each word of the search, however its umlauts are spelt', () => {
  expect(shown('Lieferung an die\nSägerei Müller, Trub', 'mueller, sagerei')).toBe(
    'Lieferung an die [Sägerei] [Müller,] Trub',
  );
  expect(shown('Michael fährt', 'el')).toBe('[Michael] fährt');
  expect(shown('Lieferung', 'Fichte')).toBe('');
});

test('finds a word anywhere in a long text, and shows only its neighbours', () => {
  fc.assert(
    fc.property(fc.nat(900), fc.nat(900), (before, after) => {
      const text = `${'Holz '.repeat(before)}Käfer${' Holz'.repeat(after)}`;
      const [lead, tail] = [before > 4 ? '… ' : '', after > 10 ? ' …' : ''];
      expect(shown(text, 'kaefer')).toBe(
        `${lead}${'Holz '.repeat(Math.min(before, 4))}[Käfer]${' Holz'.repeat(Math.min(after, 10))}${tail}`,
      );
    }),
    { seed: 1 },
  );
});
