import { readdirSync } from 'node:fs';
import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { seedCompany } from '../testing/company';
import { create, multipart, outcome, testServer, update } from '../testing/test-server';

test('a file is for its uploader and for readers of a record that names it, and never a page', async () => {
  const { as, worker, colleague } = await testServer();
  const fileKey = await as(worker).upload('<script>alert(1)</script>');
  const get = (headers) => as(colleague).call('GET', `/media/${fileKey}`, { headers });
  const document = () => create('document', { title: 'Page', fileKey, mime: 'text/html' });
  expect([(await get()).statusCode, (await as(colleague).send(document())).code]).toEqual([404, 'file_missing']);
  await as(worker).send(document());
  expect((await get()).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
  });
  expect(await as(colleague).upload('<script>alert(1)</script>')).toBe(fileKey);
});

test('a file is kept from other companies, and from workers once its document is for managers', async () => {
  const { as, storage, manager, worker } = await testServer();
  const stranger = (await seedCompany(storage, 'other.ch')).manager;
  const fileKey = await as(manager).upload('wages');
  const document = create('document', { title: 'Wages', fileKey });
  await as(manager).push([document, update('document', document.recordId, { managersOnly: true })]);
  for (const { call, push } of [as(worker), as(stranger)]) {
    for (const path of [`/media/${fileKey}`, `/media/uploads/${fileKey}`]) {
      expect((await call('HEAD', path, { headers: { 'tus-resumable': '1.0.0' } })).statusCode).toBe(404);
    }
    const verdicts = await push([
      create('document', { title: 'Mine', fileKey }),
      create('documentVersion', { documentId: document.recordId, fileKey }),
      update('document', document.recordId, { managersOnly: false }),
    ]);
    expect(verdicts.map(({ status }) => status)).toEqual(Array(3).fill('rejected'));
    expect(JSON.stringify(verdicts)).not.toContain('Wages');
  }
});

test('a range gives its bytes, and one outside the file gives the size', async () => {
  const { as, worker } = await testServer();
  const key = await as(worker).upload('felling');
  const get = (range) => as(worker).call('GET', `/media/${key}`, { headers: { range } });
  for (const [range, body] of Object.entries({
    '1-3': 'ell',
    '-3': 'ing',
    '-99': 'felling',
    '4-99999999999999999999': 'ing',
  })) {
    expect(await get(`bytes=${range}`)).toMatchObject({ statusCode: 206, body });
  }
  for (const range of ['7-', '3-1', 'a-b', '']) {
    expect(await get(`bytes=${range}`)).toMatchObject({ statusCode: 416, headers: { 'content-range': 'bytes */7' } });
  }
});

test('a broken or oversized upload is refused, and leaves nothing behind', async () => {
  const { as, storage, worker } = await testServer();
  const post = async (request) => outcome(await as(worker).call('POST', '/media', request));
  const { headers, payload } = await multipart('cut short');
  expect(await post({ headers, payload: payload.subarray(0, -45) })).toEqual([400, 'bad_request']);
  expect(await post(await multipart('x', 'other'))).toEqual([400, 'bad_request']);
  expect(await post(await multipart(''))).toEqual([400, 'file_empty']);
  expect(await post(await multipart(Buffer.alloc(100 * 2 ** 20 + 1)))).toEqual([413, 'file_too_large']);
  const withoutLength = Readable.from(Array(101).fill(Buffer.alloc(2 ** 20)));
  expect(await post({ headers, payload: withoutLength })).toEqual([413, 'file_too_large']);
  expect(readdirSync(storage.media.partialFolders.incoming)).toEqual([]);
});
