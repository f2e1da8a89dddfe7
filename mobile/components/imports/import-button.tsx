import type { ImportEntity } from '@forestry/core/imports/subject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { imports } from '@/locales/imports';

/** An icon for a header, or `labelled`, a button with its word. */
export function ImportButton({ entity, labelled }: { entity: ImportEntity; labelled?: boolean }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const Opener = labelled ? Button : IconButton;
  return (
    <Opener icon="file-upload" label={t(imports.import)} onPress={() => navigation.navigate('Import', { entity })} />
  );
}
