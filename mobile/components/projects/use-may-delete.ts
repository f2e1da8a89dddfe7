import { isOwnerOrManager } from '@forestry/core/records/permissions';
import { useRecord } from '@/hooks/use-live';
import { useMe } from '@/stores/session';

/** Anyone edits a project's timber and sites, but only the author or a manager deletes them. */
export function useMayDelete(entity: 'woodList' | 'logStack' | 'stem' | 'site', id: string | undefined): boolean {
  const me = useMe();
  const record = useRecord(entity, id);
  return !!record && isOwnerOrManager(record.createdBy, me);
}
