import type { AddressValues } from '../../addresses/address';
import { DuplicateIndex } from '../../addresses/duplicates';
import { byId, flawOf, idAmong } from '../new-records';
import { remarkAt, type Place, type Remark } from '../remarks';
import type { Content, Entry, Firm, Plan, Subject } from '../subject';
import { wordsOf } from '../text';
import { addressOf } from './card';
import { ADDRESS_FIELDS, isAddressHeader, recogniseAddressColumns } from './columns';
import { additionsTo } from './completion';
import { readAddressRows } from './rows';
import { readVCards } from './vcard';

/** A working copy, which takes what earlier lines of the file add. Only a stored one has an id. */
type Known = AddressValues & { id?: string };

const nameKey = ({ name }: AddressValues): string => wordsOf(name).sort().join(' ');

/** The known addresses that are this one: they cover it, or have its name and one of its numbers or e-mails. */
function sameAs(index: DuplicateIndex<Known>, values: AddressValues): Known[] {
  return index
    .findAll(values)
    .filter(
      ({ verdict, reason, address }) =>
        verdict === 'same' || (reason !== 'name' && nameKey(address) === nameKey(values)),
    )
    .map(({ address }) => address);
}

async function plan(content: Content, firm: Firm): Promise<Plan> {
  const remarks: Remark[] = [];
  const cards =
    'text' in content
      ? readVCards(content.text, remarks)
      : content.sheets.flatMap((sheet) => readAddressRows(sheet, remarks));
  const records = await firm.records('address');
  // An address that was merged into another lives on in it.
  const stored = byId(records.map((record) => (record.mergedIntoId ? { ...record, deleted: false } : record)));
  const index = new DuplicateIndex<Known>(records.filter(({ deleted }) => !deleted).map((record) => ({ ...record })));
  const made = new Set<string>();

  function entryOf(place: Place, values: AddressValues): Entry {
    const entry: Entry = { ...place, title: values.name, values, records: [] };
    const id = idAmong(stored, `address ${JSON.stringify(values)}`);
    if (stored.has(id) || made.has(id)) return entry;
    const matches = sameAs(index, values).map((known) => ({ known, ...additionsTo(known, values) }));
    if (matches.some(({ texts }) => texts.length === 0)) return entry;
    // Two lines of one file that differ are both kept, for the review of duplicates to show.
    const match = matches.find(({ known, values }) => known.id && !flawOf('address', { ...known, ...values }, place));
    if (match) {
      Object.assign(match.known, match.values);
      return { ...entry, completion: { id: match.known.id!, texts: match.texts } };
    }
    made.add(id);
    index.add(values);
    return { ...entry, records: [{ entity: 'address', id, values }] };
  }

  const entries: Entry[] = [];
  for (const card of cards) {
    const place = { line: card.line, sheet: card.sheet };
    const values = addressOf(card);
    const flaw = values ? flawOf('address', values, place) : remarkAt(place, 'no_name');
    if (flaw) remarks.push(flaw);
    else entries.push(entryOf(place, values!));
  }
  return { entries, remarks };
}

export const addressSubject: Subject = {
  ownFormat: /^\ufeff?[ \t]*BEGIN:VCARD[ \t]*$/im,
  wrongFile: 'not_addresses',
  fields: ADDRESS_FIELDS,
  recognise: recogniseAddressColumns,
  isHeader: isAddressHeader,
  plan,
};
