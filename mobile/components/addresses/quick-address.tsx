import type { ReactElement } from 'react';
import { Form, useFormHandle } from '@/components/form/form';
import { SaveFooter } from '@/components/form/save-footer';
import { Sheet } from '@/components/ui/sheet';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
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
  return (
    <Form handle={handle}>
      <Sheet title={t(addresses.add)} onClose={onClose} footer={<SaveFooter />}>
        <AddressFields onOpenLookalike={onChoose} />
      </Sheet>
    </Form>
  );
}
