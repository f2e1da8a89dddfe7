import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { FormError, useSubmit } from './form';

/** The surrounding form's Save button, under why the last save failed and any `children`. */
export function SaveFooter({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  const submit = useSubmit();
  return (
    <>
      <FormError />
      {children}
      <Button kind="primary" icon="check" label={t(common.save)} onPress={submit} />
    </>
  );
}
