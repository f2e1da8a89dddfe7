import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { trash } from '@/locales/trash';

export const TRASHED_ENTITIES = ['address', 'task', 'document'] as const;
export type TrashedEntity = (typeof TRASHED_ENTITIES)[number];

export function TrashButton({ entity }: { entity: TrashedEntity }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <IconButton icon="delete-outline" label={t(trash.trash)} onPress={() => navigation.navigate('Trash', { entity })} />
  );
}
