import { documentTextId } from '@forestry/core/documents/document-text';
import { writeCompany } from '@forestry/server/sync/write';
import { create, update } from '@forestry/server/testing/test-server';
import { listDocuments } from '@forestry/sync/documents/queries';
import { replaceFile } from '@forestry/sync/documents/commands';
import { expect, test } from 'vitest';
import { file, history, replace } from '../support/documents';
import { firm, refusals } from '../support/firm';

const list = (device, query = {}) => listDocuments(device, { today: '2027-03-10', limit: 40, ...query });
const titles = async (device, query) => (await list(device, query)).map(({ title }) => title);

test('a name is stored in NFC, and is the same on a second device', async () => {
  const { phone, office, settle } = await firm();
  await file(phone, 'Sägerei.pdf'.normalize('NFD'));
  await file(phone, 'Forêt Zürich 100%.pdf');
  await settle();
  expect(await list(office, { search: 'sägerei' })).toMatchObject([{ title: 'Sägerei.pdf', fileName: 'Sägerei.pdf' }]);
  expect(await titles(office, { search: '100%' })).toEqual(['Forêt Zürich 100%.pdf']);
});

test.each(['earlier', 'later'])(
  'two offline replacements are two versions, when the %s arrives first',
  async (first) => {
    const { server, office, phone, tablet, settle, later } = await firm();
    const plan = await file(office, 'Plan.pdf');
    await settle();
    later();
    await replace(phone, plan, 'Plan A.pdf');
    later();
    await replace(tablet, plan, 'Plan B.pdf');
    await settle(first === 'earlier' ? phone : tablet);
    await settle();
    for (const device of [office, phone, tablet]) {
      expect(await history(device, plan)).toMatchObject([
        { number: 3, fileName: 'Plan B.pdf', createdBy: server.colleague.id, current: true },
        { number: 2, fileName: 'Plan A.pdf', createdBy: server.worker.id, current: false },
        { number: 1, fileName: 'Plan.pdf', createdBy: server.manager.id, current: false },
      ]);
      expect([await device.count('conflict'), await refusals(device)]).toEqual([0, []]);
    }
  },
);

test('an earlier version is restored by someone who never had its file', async () => {
  const { server, office, phone, tablet, settle, later } = await firm();
  const plan = await file(office, 'Plan.pdf');
  later();
  await replace(office, plan, 'Plan A.pdf');
  await settle();
  later();
  const original = (await history(phone, plan)).at(-1);
  await phone.write((writer) => replaceFile(writer, plan.id, original));
  await settle();
  const versions = await history(tablet, plan);
  expect(versions.map(({ fileName }) => fileName)).toEqual(['Plan.pdf', 'Plan A.pdf', 'Plan.pdf']);
  expect(versions[0]).toMatchObject({ current: true, createdBy: server.worker.id });
  await tablet.files.fetch(versions[1].fileKey);
  expect(new TextDecoder().decode(await tablet.fileStore.read(versions[1].fileKey))).toBe('Plan A.pdf');
});

test('a plain client files a document and replaces its key, and the history is kept', async () => {
  const { server, office, phone, settle, later } = await firm();
  const [first, second] = [await file(office, 'one'), await file(office, 'two')];
  await settle();
  const plain = create('document', {
    projectId: null,
    kind: 'file',
    title: 'Plan',
    fileKey: first.fileKey,
    mime: 'application/pdf',
  });
  await server.as(server.manager).push([plain]);
  await settle();
  expect(await history(phone, { id: plain.recordId })).toMatchObject([{ number: 1, current: true }]);
  later();
  await server
    .as(server.worker)
    .push([plain.recordId, first.id].map((id) => update('document', id, { fileKey: second.fileKey })));
  await settle();
  expect(await history(phone, { id: plain.recordId })).toMatchObject([
    { fileKey: second.fileKey, createdBy: server.worker.id, current: true },
    { fileKey: first.fileKey, createdBy: server.manager.id },
  ]);
  const { fileName, size } = await phone.get('document', first.id);
  expect([fileName, size]).toEqual([undefined, undefined]);
});

test('a document that becomes managers-only takes its versions away from workers', async () => {
  const { server, office, phone, settle } = await firm();
  const contract = await file(office, 'Vertrag.pdf');
  await replace(office, contract, 'Vertrag 2.pdf');
  await settle();
  await expect(phone.update('document', contract.id, { managersOnly: true })).rejects.toThrow('may not');
  await office.update('document', contract.id, { managersOnly: true });
  await settle();
  expect([await titles(phone), await phone.count('documentVersion')]).toEqual([[], 0]);
  expect((await server.as(server.worker).call('GET', `/media/${contract.fileKey}`)).statusCode).toBe(404);
});

test('the words of a search may be in the title, the notes and the current file', async () => {
  const { server, office, phone, settle } = await firm();
  const note = await file(office, 'Lieferschein', { notes: 'Abfuhr am Montag' });
  await file(office, 'Lieferschein Buche');
  await settle();
  const text =
    '28 m³ Fichte [B] und 01 m³ Fichte für Müller, Tel. 034 555 01 01, CH56 0483 5012 3456 7800 9 für 2’480.50';
  const found = { documentId: note.id, fileKey: note.fileKey, state: 'read', text, size: 1 };
  await writeCompany(server.storage, { company: server.company, actor: server.manager }, (ledger) =>
    ledger.run(() => ledger.put('documentText', documentTextId(note.id), found)),
  );
  await settle();
  expect(await list(phone, { search: 'liefer MUELLER montag' })).toMatchObject([
    { id: note.id, findings: { state: 'read' } },
  ]);
  for (const search of ['"fichte"', 'Müller.', '+41 34 555 01 01', 'CH5604835012345678009', '2480.50'])
    expect(await titles(phone, { search })).toEqual(['Lieferschein']);
  for (const search of ['fichte buche', 'f*e', 'f?chte', '[f]ichte', 'x'.repeat(60_000)])
    expect(await titles(phone, { search })).toEqual([]);
  await replace(phone, note, 'Neu.pdf');
  expect(await titles(phone, { search: 'fichte' })).toEqual([]);
});

test('the list filters, sorts, and knows where each file is', async () => {
  const { office, phone, settle, later, work } = await firm();
  await file(office, 'Zufahrt', {
    type: 'permit',
    date: '2027-01-01',
    expiresOn: '2027-04-01',
    projectId: work.projectId,
  });
  later();
  await file(office, 'Ärztliches Zeugnis', { date: '2027-03-01', expiresOn: '2020-01-01' });
  await settle();
  later();
  await file(phone, 'Bewilligung', { type: 'permit', date: '2027-02-01', expiresOn: '2027-03-01' });
  expect((await list(phone)).map(({ title, local }) => [title, local?.state])).toEqual([
    ['Bewilligung', 'waiting'],
    ['Ärztliches Zeugnis', undefined],
    ['Zufahrt', undefined],
  ]);
  expect(await titles(phone, { order: 'title' })).toEqual(['Ärztliches Zeugnis', 'Bewilligung', 'Zufahrt']);
  expect(await titles(phone, { order: 'date', where: { type: 'permit' } })).toEqual(['Bewilligung', 'Zufahrt']);
  expect(await titles(phone, { order: 'expiry' })).toEqual(['Bewilligung', 'Zufahrt', 'Ärztliches Zeugnis']);
  expect(await titles(phone, { where: { projectId: work.projectId } })).toEqual(['Zufahrt']);
});

test("a plain client's replacement that loses is kept as a conflict", async () => {
  const { server } = await firm();
  const client = server.as(server.worker);
  const [fileKey, older] = [await client.upload('current'), await client.upload('older')];
  const plain = create('document', { title: 'Permit', fileKey });
  const late = update('document', plain.recordId, { fileKey: older, updatedAt: '2020-01-01T00:00:00Z' });
  expect(await client.push([plain, late])).toMatchObject([{ status: 'ok' }, { status: 'conflict' }]);
  expect(await client.all('conflict')).toMatchObject([{ lost: { values: { fileKey: older } } }]);
});
