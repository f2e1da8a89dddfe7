import type { Address } from '@forestry/core/addresses/address';
import { sortNameOf } from '@forestry/core/addresses/sections';
import { compareNames, fold, foldName } from '@forestry/core/search/fold';
import type { Local, Reader } from '../local/reader';
import type { Writer } from '../local/writer';
import { readAliases, resolveAddress } from './successors';

// A person is tied to an organisation by `organisationId`. One who came from a file has only its name.

const readFirmsCalled = (read: Reader, name: string): Promise<Local<'address'>[]> =>
  read.list('address', { where: { sortName: foldName(name), kind: 'organisation' } });

/** The only firm of that name, or else the only one in the person's town. */
function firmOf<A extends Address>({ town }: Address, namesakes: readonly A[]): A | undefined {
  const likely =
    namesakes.length > 1 ? namesakes.filter((firm) => town && fold(firm.town ?? '') === fold(town)) : namesakes;
  return likely.length === 1 ? likely[0] : undefined;
}

export async function readEmployer(read: Reader, person: Address): Promise<Local<'address'> | undefined> {
  const { id, organisation, organisationId } = person;
  if (!organisation) return undefined;
  const firm = organisationId
    ? await resolveAddress(read, organisationId)
    : firmOf(person, await readFirmsCalled(read, organisation));
  return firm?.id === id ? undefined : firm;
}

/** All of an organisation's people, A to Z. */
export async function readPeople(read: Reader, firm: Address): Promise<Local<'address'>[]> {
  const people = await read.list('address', { where: { organisationId: { in: await readAliases(read, firm.id) } } });
  if (firm.kind === 'organisation') {
    const others = (await readFirmsCalled(read, firm.name)).filter(({ id }) => id !== firm.id);
    const named = await read.list('address', { where: { organisation: firm.name, organisationId: null } });
    people.push(...named.filter((person) => firmOf(person, [firm, ...others]) === firm));
  }
  return people
    .filter(({ id, organisation }) => organisation && id !== firm.id)
    .sort((a, b) => compareNames(sortNameOf(a), sortNameOf(b)));
}

/** After an address is saved: ties a person to the organisation that they name, and lets a firm's people follow its name. */
export async function settleEmployment(writer: Writer, saved: Address, before?: Address | null): Promise<void> {
  const employer = !saved.organisationId && (await readEmployer(writer.read, saved));
  if (employer) await writer.update('address', saved.id, { organisationId: employer.id });
  if (!before || before.name === saved.name) return;
  for (const { id } of await readPeople(writer.read, before))
    await writer.update('address', id, { organisation: saved.name, organisationId: saved.id });
}
