import type { ReactElement } from 'react';
import { Form, FormError, useFormHandle } from '@/components/form/form';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { common } from '@/locales/common';
import { useEngine } from '@/stores/session';
import { AddressFields } from './address-fields';
import { toAddressInput } from './address-input';

interface Props {
  name: string;
  /** With the new address, or with the one that it turned out to repeat. */
  onChoose(id: string): void;
  onClose(): void;
}

/** The address form in a sheet. */
export function QuickAddress({ name, onChoose, onClose }: Props): ReactElement {
  const t = useText();
  const engine = useEngine();
  const handle = useFormHandle({ name, kind: 'person' }, async (values) =>
    onChoose((await engine.create('address', toAddressInput(values))).id),
  );
  const footer = (
    <>
      <FormError />
      <Button kind="primary" icon="check" label={t(common.save)} onPress={handle.submit} />
    </>
  );
  return (
    <Form handle={handle}>
      <Sheet title={t(addresses.add)} onClose={onClose} footer={footer}>
        <AddressFields onOpenLookalike={onChoose} />
      </Sheet>
    </Form>
  );
}
