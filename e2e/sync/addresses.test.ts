import {
  findLookalikes,
  listAddresses,
  readCategories,
  readFavouriteIds,
  setFavourite,
} from '@forestry/sync/addresses/book';
import { readPeople, settleEmployment } from '@forestry/sync/addresses/employers';
import { linkContact, readAddressProjects, readProjectContacts, unlinkContact } from '@forestry/sync/addresses/links';
import { findMergeObstacle, mergeAddresses, readUndoableMerge, undoMerge } from '@forestry/sync/addresses/merge';
import { resolveAddress } from '@forestry/sync/addresses/successors';
import { listDocuments } from '@forestry/sync/documents/queries';
import { listGrouped, listOpen, readTaskIds } from '@forestry/sync/tasks/queries';
import { expect, test } from 'vitest';
import { firm, refusals, unsent } from '../support/firm';

const HANS = { name: 'Hans Müller', phone: '079 555 01 02', town: 'Trub', categories: ['Forest owner'] };
const TWIN = { name: 'Mueller Hans', phone: '034 555 01 03', email: 'hans@example.ch', categories: ['Buyer'] };
const names = async (device, filter) => (await listAddresses(device, filter)).map(({ name }) => name);
const contacts = async (device, projectId) =>
  (await readProjectContacts(device, projectId)).map(({ address, role, customer }) => [address.name, role, customer]);

test('the book is listed from A to Z, and filtered by any field and by category', async () => {
  const { phone } = await firm();
  await phone.create('address', HANS);
  await phone.create('address', {
    name: 'Äbi Transporte',
    morePhones: [{ label: 'Driver', value: '+41 78 555 77 88' }],
    moreAddresses: [{ town: 'Eggiwil' }],
    notes: 'Long timber too',
    categories: ['Haulier', 'Buyer'],
  });
  expect(await names(phone, {})).toEqual(['Äbi Transporte', 'Hans Müller', 'Sägerei Bärtschi']);
  for (const search of ['aebi', '078 555', 'eggi', 'long timber', 'haulier', 'driver'])
    expect(await names(phone, { search })).toEqual(['Äbi Transporte']);
  expect(await names(phone, { search: '555 01' })).toEqual(['Hans Müller']);
  expect(await names(phone, { category: 'Buyer' })).toEqual(['Äbi Transporte']);
  expect(await readCategories(phone)).toEqual(['Buyer', 'Forest owner', 'Haulier']);
  expect(await findLookalikes(phone, { name: 'Fritz', phone: '0785557788' })).toMatchObject([
    { reason: 'phone', address: { name: 'Äbi Transporte' } },
  ]);
});

test('favourites reach the user’s other devices and nobody else', async () => {
  const { server, phone, office, device, settle, sawmill } = await firm();
  const second = await device(server.worker);
  await settle();
  for (const own of [phone, second]) await setFavourite(own, sawmill, true);
  await settle();
  expect(await names(second, { favourites: true })).toEqual(['Sägerei Bärtschi']);
  expect(await office.count('addressFavourite')).toBe(0);
  await setFavourite(second, sawmill, false);
  await settle();
  expect(await readFavouriteIds(phone)).toEqual([]);
});

test('a project’s contacts are its customer, its links and the addresses that name it', async () => {
  const {
    office,
    phone,
    tablet,
    settle,
    sawmill,
    work: { projectId },
  } = await firm();
  await office.update('project', projectId, { customerAddressId: sawmill });
  await office.create('address', { name: 'Anna Forster', projectId, role: 'Forester' });
  const pair = { projectId, addressId: (await office.create('address', HANS)).id };
  await settle();
  for (const crew of [phone, tablet]) await linkContact(crew, pair, 'Owner');
  await settle();
  await linkContact(office, pair);
  const all = [
    ['Sägerei Bärtschi', '', true],
    ['Anna Forster', 'Forester', false],
    ['Hans Müller', 'Owner', false],
  ];
  expect(await contacts(office, projectId)).toEqual(all);
  expect(await readAddressProjects(office, sawmill)).toMatchObject([{ project: { id: projectId }, customer: true }]);

  const undo = await unlinkContact(phone, pair);
  await settle();
  expect(await contacts(office, projectId)).toEqual(all.slice(0, 2));
  await undo();
  await office.remove('address', pair.addressId);
  await settle();
  expect(await contacts(phone, projectId)).toEqual(all.slice(0, 2));
  await phone.restore('address', pair.addressId);
  expect(await contacts(phone, projectId)).toEqual(all);
  await expect(office.remove('address', sawmill)).rejects.toMatchObject({ problem: { code: 'in_use' } });
});

async function twins() {
  const company = await firm();
  const {
    office,
    phone,
    settle,
    work: { projectId },
  } = company;
  const hans = await office.create('address', HANS);
  const twin = await office.create('address', { ...TWIN, projectId, role: 'Owner' });
  await office.update('project', projectId, { customerAddressId: twin.id });
  const task = await office.create('task', { title: 'Call about the gate', addressId: twin.id });
  await settle();
  await setFavourite(phone, twin.id, true);
  await settle();
  return { ...company, projectId, hans, twin, task };
}

test('a merge keeps every number and link, and a colleague’s star follows it', async () => {
  const { office, phone, settle, projectId, hans, twin, task } = await twins();
  await mergeAddresses(office, hans.id, twin.id);
  await settle();
  expect(await listAddresses(phone, { favourites: true })).toMatchObject([
    {
      id: hans.id,
      phone: HANS.phone,
      morePhones: [{ value: TWIN.phone }],
      email: TWIN.email,
      categories: ['Forest owner', 'Buyer'],
    },
  ]);
  expect(await contacts(phone, projectId)).toEqual([['Hans Müller', 'Owner', true]]);
  expect(await phone.get('task', task.id)).toMatchObject({ addressId: hans.id });
  expect(await resolveAddress(phone, twin.id)).toMatchObject({ id: hans.id });
  expect([await unsent(office), await office.count('conflict')]).toEqual([0, 0]);
});

test.each([true, false])('undoing a merge parts the two and keeps later edits (synced between: %s)', async (synced) => {
  const { office, phone, settle, projectId, hans, twin, task } = await twins();
  await mergeAddresses(office, hans.id, twin.id);
  if (synced) await settle();
  await office.update('address', hans.id, { email: 'new@example.ch' });
  await undoMerge(office, (await readUndoableMerge(office, hans.id, Date.now())).merge);
  await settle();
  const parted = await phone.get('address', hans.id);
  expect(parted).toMatchObject({ ...HANS, email: 'new@example.ch' });
  expect(parted.morePhones ?? []).toEqual([]);
  expect(await listAddresses(phone, { favourites: true })).toMatchObject([TWIN]);
  expect(await contacts(phone, projectId)).toEqual([['Mueller Hans', 'Owner', true]]);
  expect(await phone.get('task', task.id)).toMatchObject({ addressId: twin.id });
  expect([await refusals(office), await readUndoableMerge(office, hans.id, Date.now())]).toEqual([[], undefined]);
});

test('a merged address that is restored from the trash stands for itself again', async () => {
  const { office, phone, settle, hans, twin } = await twins();
  await mergeAddresses(office, hans.id, twin.id);
  await settle();
  await office.restore('address', twin.id);
  await settle();
  await office.remove('address', twin.id);
  await settle();
  expect(await resolveAddress(phone, twin.id)).toBeUndefined();
});

test('what a colleague links or edits offline during a merge is not lost', async () => {
  const { office, phone, settle, projectId, hans, twin } = await twins();
  await mergeAddresses(office, hans.id, twin.id);
  await linkContact(phone, { projectId, addressId: twin.id }, 'Key holder');
  await phone.update('address', hans.id, { street: 'Bäregg 2' });
  await settle();
  expect((await contacts(office, projectId))[0][1].split(', ').sort()).toEqual(['Key holder', 'Owner']);
  expect(await office.get('address', hans.id)).toMatchObject({ street: 'Bäregg 2', email: TWIN.email });
});

test('what was linked offline to a merged address is listed on the one that stays, until the merge is undone', async () => {
  const { office, phone, settle, hans, twin, sawmill } = await twins();
  const project = await office.create('project', { name: 'Bäregg' });
  await settle();
  const merge = await mergeAddresses(office, hans.id, twin.id);
  const second = await mergeAddresses(office, sawmill, hans.id);
  await phone.create('task', { title: 'Fetch the key', addressId: twin.id });
  const fileKey = await phone.files.add(Buffer.from('Contract'));
  await phone.create('document', { title: 'Contract', fileKey, addressId: twin.id });
  await linkContact(phone, { projectId: project.id, addressId: twin.id }, 'Owner');
  await settle();
  async function linkedTo(addressId) {
    const where = { addressId };
    const tasks = await listOpen(office, { where }, 9);
    expect(await listGrouped(office, { where }, 'projectId', 9)).toHaveLength(tasks.length);
    expect(await readTaskIds(office, { where })).toHaveLength(tasks.length);
    const documents = await listDocuments(office, { where, today: '2027-01-01', limit: 9 });
    const projects = (await readAddressProjects(office, addressId)).filter((tie) => tie.project.id === project.id);
    return [...[...tasks, ...documents].map(({ title }) => title), ...projects.map(({ role }) => role)];
  }
  const all = ['Call about the gate', 'Fetch the key', 'Contract', 'Owner'];
  expect(await linkedTo(sawmill)).toEqual(all);
  await undoMerge(office, second);
  await undoMerge(office, merge);
  expect([await linkedTo(sawmill), await linkedTo(hans.id), await linkedTo(twin.id)]).toEqual([[], [], all]);
});

test('a worker merges away only their own addresses, and a refused merge changes nothing', async () => {
  const {
    server,
    office,
    phone,
    settle,
    sawmill,
    work: { projectId },
  } = await firm();
  const own = await phone.create('address', { name: 'Bärtschi Säge', phone: '034 555 01 20' });
  await settle();
  expect(await findMergeObstacle(phone, server.worker, await phone.get('address', sawmill))).toBe('notYours');
  await expect(mergeAddresses(phone, own.id, sawmill)).rejects.toMatchObject({ problem: { code: 'forbidden' } });

  await office.update('project', projectId, { customerAddressId: own.id });
  await settle();
  expect(await findMergeObstacle(phone, server.worker, own)).toBe('customer');
  await expect(mergeAddresses(phone, sawmill, own.id)).rejects.toMatchObject({ problem: { code: 'in_use' } });
  expect(await unsent(phone)).toBe(0);
});

test('the people of a merged organisation follow it', async () => {
  const { office, settle, sawmill } = await firm();
  const short = await office.create('address', { name: 'Bärtschi AG', kind: 'organisation' });
  const clerk = await office.create('address', { name: 'Regula', organisation: 'Bärtschi AG' });
  await mergeAddresses(office, sawmill, short.id);
  await settle();
  expect(await office.get('address', clerk.id)).toMatchObject({
    organisation: 'Sägerei Bärtschi',
    syncState: 'synced',
  });
});

test('of two firms with one name, each keeps all of its own people when one is renamed', async () => {
  const { office, phone, settle } = await firm();
  const [trub, bern] = await Promise.all(
    ['Trub', 'Bern'].map((town) => office.create('address', { name: 'Holz AG', kind: 'organisation', town })),
  );
  for (let n = 0; n < 70; n++)
    await office.create('address', { name: `P${n}`, organisation: 'Holz AG', organisationId: trub.id });
  await office.create('address', { name: 'Imported', organisation: 'Holz AG', town: 'Trub' });
  await office.create('address', { name: 'Regula', organisation: 'Holz AG', organisationId: bern.id });
  await office.write(async (writer) =>
    settleEmployment(writer, await writer.update('address', trub.id, { name: 'Holz Trub AG' }), trub),
  );
  await settle();
  const employers = async ({ id }) =>
    (await readPeople(phone, await phone.get('address', id))).map(({ organisation }) => organisation);
  expect([await employers(trub), await employers(bern)]).toEqual([Array(71).fill('Holz Trub AG'), ['Holz AG']]);
});

test('a contact that is added again gains the role, and people sort by their family name', async () => {
  const { phone, work } = await firm();
  const { id } = await phone.create('address', { name: 'Ueli Äbi', familyName: 'Äbi' });
  for (const role of ['Owner', 'Key holder', 'owner', null])
    await linkContact(phone, { projectId: work.projectId, addressId: id }, role);
  expect(await contacts(phone, work.projectId)).toContainEqual(['Ueli Äbi', 'Owner, Key holder', false]);
  expect(await names(phone, {})).toEqual(['Ueli Äbi', 'Sägerei Bärtschi']);
});
