import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { trash } from '@/locales/trash';

export const TRASHED_ENTITIES = ['address', 'task', 'document'] as const;
export type TrashedEntity = (typeof TRASHED_ENTITIES)[number];

/** Opens the trash of one type. It is an icon for a header, unless it is `labelled`. */
export function TrashButton({ entity, labelled }: { entity: TrashedEntity; labelled?: boolean }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const Control = labelled ? Button : IconButton;
  return (
    <Control icon="delete-outline" label={t(trash.trash)} onPress={() => navigation.navigate('Trash', { entity })} />
  );
}
