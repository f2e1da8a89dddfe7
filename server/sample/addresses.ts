import { createItem } from '@forestry/core/wire/create-item';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

const TRUB = { postcode: '3556', town: 'Trub' };
const LANGNAU = { postcode: '3550', town: 'Langnau im Emmental' };
const SAWMILL = 'Sägerei Bärtschi AG';

/** Invented people. Each `part` is their role in the first project. */
const ADDRESSES = [
  {
    kind: 'organisation',
    name: 'Burgergemeinde Rämisgummen',
    phone: '034 555 01 10',
    street: 'Dorfstrasse 20',
    ...TRUB,
    categories: ['Waldeigentümer', 'Kunde'],
  },
  {
    kind: 'organisation',
    name: SAWMILL,
    phone: '034 555 01 20',
    email: 'einkauf@saegerei.example',
    street: 'Sägeweg 4',
    ...LANGNAU,
    categories: ['Käufer'],
    notes: 'Anlieferung Mo–Fr 7–16 Uhr',
    part: 'Käufer Sägerundholz',
  },
  {
    name: 'Bärtschi Regula',
    organisation: SAWMILL,
    role: 'Holzeinkauf',
    phone: '079 555 01 21',
    morePhones: [{ label: 'Büro', value: '034 555 01 22' }],
    categories: ['Käufer'],
  },
  {
    name: 'Aeschlimann Ueli',
    organisation: 'Aeschlimann Transporte',
    phone: '079 555 01 30',
    ...LANGNAU,
    categories: ['Transporteur'],
    part: 'Abfuhr',
  },
  {
    name: 'Müller Hans',
    phone: '079 555 01 02',
    street: 'Bäregg 312',
    ...TRUB,
    categories: ['Waldeigentümer'],
    notes: 'Schlüssel zur Barriere beim Stall',
  },
  { name: 'Hans Mueller', phone: '+41 79 555 01 02', email: 'hans.mueller@example.ch' },
  {
    name: 'Rochat Amélie',
    role: 'Revierförsterin',
    phone: '079 555 01 40',
    email: 'revier@example.ch',
    categories: ['Behörde'],
    part: 'Anzeichnung',
  },
  { name: 'Zürcher Verena', phone: '034 555 01 50', street: 'Chrümpel 7', ...TRUB, categories: ['Waldeigentümer'] },
];

export function sampleAddresses({ projects }: Sample): OutboxItem[] {
  const projectId = projects[0]!.recordId;
  const items = ADDRESSES.flatMap(({ part: role, ...values }) => {
    const address = createItem('address', values);
    return role ? [address, createItem('projectContact', { projectId, addressId: address.recordId, role })] : [address];
  });
  const customerAddressId = items[0]!.recordId;
  return [...items, { entity: 'project', recordId: projectId, op: 'update', payload: { customerAddressId } }];
}
