import type { ImportEntity } from '@forestry/core/imports/subject';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { imports } from '@/locales/imports';

export function ImportButton({ entity }: { entity: ImportEntity }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  return (
    <Button icon="file-upload" label={t(imports.import)} onPress={() => navigation.navigate('Import', { entity })} />
  );
}
