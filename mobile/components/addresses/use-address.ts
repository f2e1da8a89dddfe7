import { resolveAddress } from '@forestry/sync/addresses/successors';
import type { Local } from '@forestry/sync/records';
import { useLive } from '@/hooks/use-live';

/** As `useRecord`, but an address that was merged away gives the one that it went into. */
export function useAddress(id: string | null | undefined): Local<'address'> | null | undefined {
  const loaded = useLive([id], async (read) => ({ id, address: id ? await resolveAddress(read, id) : undefined }));
  return loaded && loaded.id === id ? (loaded.address ?? null) : undefined;
}
