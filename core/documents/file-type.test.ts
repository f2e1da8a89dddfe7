import { expect, test } from 'vitest';
import { mimeOf, sharedName, viewOf } from './file-type';

const bytes = (text) => Buffer.from(text, 'latin1');

test('the first bytes count for more than the name', () => {
  expect(mimeOf(bytes('%PDF-1.7'), 'text/plain')).toBe('application/pdf');
  expect(mimeOf(bytes('\xff\xd8\xff\xe0'))).toBe('image/jpeg');
  expect(mimeOf(bytes('a;b'), 'text/csv')).toBe('text/csv');
  expect(mimeOf(bytes('a;b'), '')).toBe('application/octet-stream');
});

test('PDFs and pictures are shown, and nothing that can hold a script', () => {
  const view = (mime, title = 'Plan') => viewOf({ mime, title });
  expect([view('application/pdf'), view('image/png'), view('application/octet-stream', 'PLAN.PDF')]).toEqual([
    'pdf',
    'image',
    'pdf',
  ]);
  expect([view('text/html', 'plan.pdf'), view('image/svg+xml')]).toEqual([undefined, undefined]);
});

test('a shared file has an extension', () => {
  expect(sharedName({ mime: 'application/pdf', title: 'Abnahme' })).toBe('Abnahme.pdf');
  expect(sharedName({ mime: 'application/pdf', title: 'Plan', fileName: 'Forêt 100%.pdf' })).toBe('Forêt 100%.pdf');
});
