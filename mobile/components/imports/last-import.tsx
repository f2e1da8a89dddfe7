import type { ImportEntity } from '@forestry/core/imports/subject';
import { receiptKey, type ImportReceipt } from '@forestry/sync/imports/commands';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card, Figure } from '@/components/ui/card';
import { Columns } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useLive } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { imports } from '@/locales/imports';

export function LastImport({ entity, undo }: { entity: ImportEntity; undo(): Promise<void> }): ReactElement | null {
  const t = useText();
  const format = useFormat();
  const receipt = useLive([entity], (read) => read.kept<ImportReceipt>(receiptKey(entity)), ['kept']);
  if (!receipt) return null;
  const { name, at, created, completed } = receipt;
  return (
    <Card>
      <Text variant="heading">{t(imports.lastImport)}</Text>
      <Text variant="detail">{`${name} · ${format.dateTime(at)}`}</Text>
      <Columns min={120}>
        <Figure label={t(imports.imported)} value={format.number(created.length)} />
        {completed.length > 0 && <Figure label={t(imports.completed)} value={format.number(completed.length)} />}
      </Columns>
      <Button icon="undo" label={t(imports.undoing)} onPress={undo} />
    </Card>
  );
}
