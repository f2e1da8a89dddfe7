import { fold } from '../search/fold';
import type { AddressValues } from './address';
import { emailsOf, phonesOf, postalAddressesOf } from './channels';
import { phoneKey } from './phone';

export type Comparable = Partial<AddressValues> & { id?: string };

/** All that the index reads, for loading many addresses quickly. */
export const COMPARED_FIELDS = [
  'id',
  'name',
  'organisation',
  'phone',
  'email',
  'street',
  'town',
  'morePhones',
  'moreEmails',
  'moreAddresses',
  'distinctFrom',
] as const;

export interface Match<A> {
  /**
   * `same`: the known address has this name and every number, e-mail, street and town of the new one.
   * `possible`: they may be one, which only a person can tell.
   */
  verdict: 'same' | 'possible';
  reason: 'name' | 'phone' | 'email';
  address: A;
}

interface Traits {
  name: string;
  phones: string[];
  emails: string[];
  towns: string[];
  /** Everything that tells two people of one name apart, sorted. */
  facts: string[];
}
type Entry<A> = Traits & { address: A };

/** Only so many addresses are kept under one key, so the work for each address has a bound. */
const BUCKET_SIZE = 20;
/** A number or e-mail that more addresses share is a switchboard, and says nothing of who is who. */
const SWITCHBOARD = 4;
/** Shorter numbers are extensions or public services. */
const PERSONAL_NUMBER_DIGITS = 7;

const wordsOf = (text: string): string[] => fold(text).match(/[^\s.,;:'’"()/-]+/g) ?? [];
const present = (keys: string[]): string[] => [...new Set(keys)].filter(Boolean);
const differ = (a: string[], b: string[]): boolean => a.length > 0 && b.length > 0 && !a.some((key) => b.includes(key));

function traitsOf(address: Comparable): Traits {
  const places = postalAddressesOf(address);
  const phones = present(phonesOf(address).map(({ value }) => phoneKey(value)));
  const emails = present(emailsOf(address).map(({ value }) => value.trim().toLowerCase()));
  const towns = present(places.map(({ town }) => wordsOf(town?.replace(/^(CH-)?\d+\s/, '') ?? '').join('')));
  const streets = present(places.map(({ street }) => wordsOf(street?.replace(/str\./i, 'strasse') ?? '').join('')));
  const name = wordsOf(address.name ?? '').sort();
  const organisation = wordsOf(address.organisation ?? '').sort();
  const employer = organisation.join() === name.join() ? [] : present([organisation.join(' ')]);
  const facts = [phones, emails, towns, streets, employer].flatMap((keys, kind) => keys.map((key) => `${kind}${key}`));
  return { name: name.join(' '), phones, emails, towns, facts: facts.sort() };
}

const exactKey = ({ name, facts }: Traits): string => `=${name}\n${facts.join('\n')}`;
const factKey = (name: string, fact = ''): string => `n${name}\n${fact}`;

/** Finds the addresses that another one repeats, in a time that does not depend on how many there are. */
export class DuplicateIndex<A extends Comparable> {
  private readonly buckets = new Map<string, Entry<A>[]>();
  private readonly entries = new Map<Comparable, Entry<A>>();

  constructor(addresses: Iterable<A> = []) {
    for (const address of addresses) this.add(address);
  }

  add(address: A): void {
    const entry = { ...traitsOf(address), address };
    this.entries.set(address, entry);
    const keys = [
      exactKey(entry),
      ...['', ...entry.facts].map((fact) => factKey(entry.name, fact)),
      ...entry.phones.filter((phone) => phone.length >= PERSONAL_NUMBER_DIGITS).map((phone) => `p${phone}`),
      ...entry.emails.map((email) => `e${email}`),
    ];
    for (const key of keys) {
      const bucket = this.buckets.get(key);
      if (!bucket) this.buckets.set(key, [entry]);
      else if (bucket.length < BUCKET_SIZE) bucket.push(entry);
    }
  }

  /** The closest match, if there is any. */
  find(candidate: Comparable): Match<A> | undefined {
    return this.findAll(candidate)[0];
  }

  /** The closest matches first. Addresses that were marked as distinct, and the candidate itself, are left out. */
  findAll(candidate: Comparable): Match<A>[] {
    const traits = this.entries.get(candidate) ?? traitsOf(candidate);
    const matches = new Map<Entry<A>, Match<A>>();
    const note = (entries: Entry<A>[], verdict: Match<A>['verdict'], reason: Match<A>['reason']): void => {
      for (const entry of entries) {
        if (!matches.has(entry) && !areDistinct(candidate, entry.address))
          matches.set(entry, { verdict, reason, address: entry.address });
      }
    };
    const shared = (key: string): Entry<A>[] => (this.under(key).length > SWITCHBOARD ? [] : this.under(key));
    const namesakes = traits.name
      ? [...new Set([...traits.facts, ''].flatMap((fact) => this.under(factKey(traits.name, fact))))]
      : [];
    const covering = namesakes.filter(({ facts }) => traits.facts.every((fact) => facts.includes(fact)));

    note([...this.under(exactKey(traits)), ...covering], 'same', 'name');
    for (const phone of traits.phones) note(shared(`p${phone}`), 'possible', 'phone');
    for (const email of traits.emails) note(shared(`e${email}`), 'possible', 'email');
    const alike = namesakes.filter(
      (other) => !(differ(traits.phones, other.phones) && differ(traits.towns, other.towns)),
    );
    note(alike, 'possible', 'name');
    return [...matches.values()];
  }

  private under(key: string): Entry<A>[] {
    return this.buckets.get(key) ?? [];
  }
}

function areDistinct(a: Comparable, b: Comparable): boolean {
  if (a.id === undefined || b.id === undefined) return false;
  return a.id === b.id || Boolean(a.distinctFrom?.includes(b.id) || b.distinctFrom?.includes(a.id));
}

export interface DuplicatePair<A> {
  first: A;
  second: A;
  reason: Match<A>['reason'];
}

/** Pairs each address with its closest match among those before it. */
export function findDuplicatePairs<A extends Comparable>(addresses: readonly A[]): DuplicatePair<A>[] {
  // The whole book goes in first, since only then does it show which numbers are switchboards.
  const index = new DuplicateIndex(addresses);
  const before = new Set<A>();
  const pairs: DuplicatePair<A>[] = [];
  for (const second of addresses) {
    const match = index.findAll(second).find(({ address }) => before.has(address));
    if (match) pairs.push({ first: match.address, second, reason: match.reason });
    before.add(second);
  }
  return pairs;
}
