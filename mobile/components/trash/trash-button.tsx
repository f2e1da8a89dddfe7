import type { TrashedEntity } from '@forestry/sync/actions/trash';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { trash } from '@/locales/trash';

/** An icon for a header, or `labelled`, a button with its word. */
export function TrashButton({ entity, labelled }: { entity: TrashedEntity; labelled?: boolean }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const Opener = labelled ? Button : IconButton;
  return (
    <Opener icon="delete-outline" label={t(trash.trash)} onPress={() => navigation.navigate('Trash', { entity })} />
  );
}
