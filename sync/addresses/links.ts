import { sortNameOf } from '@forestry/core/addresses/sections';
import { compareNames, fold } from '@forestry/core/search/fold';
import type { Engine } from '../engine';
import type { Local, Reader } from '../local/reader';
import { readAliases, resolveAddresses } from './successors';

export interface Pair {
  projectId: string;
  addressId: string;
}

/** All that ties one address to one project. */
export interface Involvement {
  address: Local<'address'>;
  project: Local<'project'>;
  customer: boolean;
  /** Those of the links, or else the address's own. */
  role: string;
  /** There are several for several roles, if two people linked them offline, or after a merge. */
  links: Local<'projectContact'>[];
}

type Tie = Pair & { link?: Local<'projectContact'> };

async function gather(read: Reader, ties: readonly Tie[]): Promise<Involvement[]> {
  const addresses = await resolveAddresses(read, [...new Set(ties.map(({ addressId }) => addressId))]);
  const projects = await read.list('project', { where: { id: { in: ties.map(({ projectId }) => projectId) } } });
  const found = new Map<string, Omit<Involvement, 'role'>>();
  for (const { addressId, projectId, link } of ties) {
    const address = addresses.get(addressId);
    const project = projects.find(({ id }) => id === projectId);
    if (!address || !project) continue;
    const key = `${project.id}|${address.id}`;
    const links = [...(found.get(key)?.links ?? []), ...(link ? [link] : [])];
    found.set(key, { address, project, customer: project.customerAddressId === address.id, links });
  }
  return [...found.values()].map((tied) => {
    const roles = new Set(tied.links.map(({ role }) => role).filter(Boolean));
    return { ...tied, role: [...roles].join(', ') || (tied.address.role ?? '') };
  });
}

const tieOf = (link: Local<'projectContact'>): Tie => ({ projectId: link.projectId, addressId: link.addressId, link });

/** A project's customer, then its other contacts from A to Z. */
export async function readProjectContacts(read: Reader, projectId: string): Promise<Involvement[]> {
  const customerId = (await read.get('project', projectId))?.customerAddressId;
  const own = await read.pluck('address', ['id'], { where: { projectId } });
  const links = await read.list('projectContact', { where: { projectId } });
  const addressIds = [...(customerId ? [customerId] : []), ...own.map(({ id }) => id)];
  const contacts = await gather(read, [
    ...addressIds.map((addressId) => ({ projectId, addressId })),
    ...links.map(tieOf),
  ]);
  return contacts.sort(
    (a, b) => Number(b.customer) - Number(a.customer) || compareNames(sortNameOf(a.address), sortNameOf(b.address)),
  );
}

/** An address's projects, the active ones first. */
export async function readAddressProjects(read: Reader, addressId: string): Promise<Involvement[]> {
  const ownId = (await read.get('address', addressId))?.projectId;
  const ordered = await read.pluck('project', ['id'], { where: { customerAddressId: addressId } });
  const links = await read.list('projectContact', { where: { addressId: { in: await readAliases(read, addressId) } } });
  const projectIds = [...(ownId ? [ownId] : []), ...ordered.map(({ id }) => id)];
  const found = await gather(read, [...projectIds.map((projectId) => ({ projectId, addressId })), ...links.map(tieOf)]);
  const closed = ({ project }: Involvement): number => Number(project.status === 'closed');
  return found.sort((a, b) => closed(a) - closed(b) || compareNames(a.project.name, b.project.name));
}

async function involvementOf(read: Reader, { projectId, addressId }: Pair): Promise<Involvement | undefined> {
  return (await readProjectContacts(read, projectId)).find(({ address }) => address.id === addressId);
}

/** Makes an address a contact of a project. One that is there already keeps its roles, and gains this one. */
export function linkContact(engine: Engine, pair: Pair, role?: string | null): Promise<void> {
  return engine.write(async (writer) => {
    const known = await involvementOf(writer.read, pair);
    const isListed = !!known && (known.links.length > 0 || known.address.projectId === pair.projectId);
    if (isListed && (!role || fold(known.role).split(', ').includes(fold(role.trim())))) return;
    // A link of its own for each role, so that two people who add one offline both keep theirs.
    const hasOnlyOwnRole = isListed && known.role && !known.links.some((link) => link.role);
    if (hasOnlyOwnRole) await writer.create('projectContact', { ...pair, role: known.role });
    await writer.create('projectContact', { ...pair, role });
  });
}

/** Replaces all the roles that a contact has in a project. */
export function setContactRole(engine: Engine, pair: Pair, role: string | null): Promise<void> {
  return engine.write(async (writer) => {
    const [first, ...spare] = (await involvementOf(writer.read, pair))?.links ?? [];
    if (first) await writer.update('projectContact', first.id, { role });
    else await writer.create('projectContact', { ...pair, role });
    for (const { id } of spare) await writer.remove('projectContact', id);
  });
}

/** Takes an address off a project's contacts. Resolves to the function that undoes it. */
export function unlinkContact(engine: Engine, pair: Pair): Promise<() => Promise<void>> {
  const { projectId, addressId } = pair;
  return engine.write(async (writer) => {
    const links = (await involvementOf(writer.read, pair))?.links ?? [];
    const own = (await writer.get('address', addressId))?.projectId === projectId;
    for (const { id } of links) await writer.remove('projectContact', id);
    if (own) await writer.update('address', addressId, { projectId: null });
    return () =>
      engine.write(async (undoer) => {
        for (const link of links) await undoer.create('projectContact', link);
        if (own) await undoer.update('address', addressId, { projectId });
      });
  });
}
