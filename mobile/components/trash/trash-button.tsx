import type { TrashedEntity } from '@forestry/sync/trash/queries';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { trash } from '@/locales/trash';

export function TrashButton({ entity }: { entity: TrashedEntity }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Button icon="delete-outline" label={t(trash.trash)} onPress={() => navigation.navigate('Trash', { entity })} />
  );
}
