import { common } from '@forestry/core/locales/common';
import type { ReactElement } from 'react';
import { useFormContext, type FieldValues } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useText } from '@/hooks/use-text';

export function DraftNotice({ onDiscard }: { onDiscard(values: FieldValues): Promise<void> }): ReactElement {
  const t = useText();
  const { getValues } = useFormContext();
  return (
    <Notice icon="history" text={t(common.draftRestored)}>
      <Button kind="quiet" label={t(common.discard)} onPress={() => onDiscard(getValues())} />
    </Notice>
  );
}
