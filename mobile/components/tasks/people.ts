import type { Option } from '@/components/ui/chips';
import { useLive } from '@/hooks/use-live';

/** Those who can be given a task, and the `current` one even if they have left. */
export function usePeopleOptions(current?: string | null): Option[] {
  const people = useLive([], (read) => read.list('user', { orderBy: ['sortName'] })) ?? [];
  return people
    .filter(({ id, active }) => active !== false || id === current)
    .map(({ id, name }) => ({ value: id, label: name }));
}
