import { useRecord } from '@/hooks/use-live';
import { useIsManager, useMe } from '@/stores/session';

/** Whose time a screen shows: the user's own, unless a manager asked for another's. Only another has a `name`. */
export function usePerson(asked: string | undefined): { userId: string; name?: string } {
  const me = useMe();
  const otherId = useIsManager() && asked !== me.id ? asked : undefined;
  return { userId: otherId ?? me.id, name: useRecord('user', otherId)?.name };
}
