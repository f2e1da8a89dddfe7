import {
  linkContact,
  setContactRole,
  unlinkContact,
  type Involvement,
  type Pair,
} from '@forestry/sync/addresses/links';
import type { ReactElement } from 'react';
import { TextField } from '@/components/form/fields';
import { Form, useFormHandle } from '@/components/form/form';
import { SaveFooter } from '@/components/form/save-footer';
import { ProjectField } from '@/components/projects/project-field';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { notify } from '@/stores/notices';
import { useEngine } from '@/stores/session';
import { AddressField } from './address-field';

interface Props {
  /** The ends of the link that are known. The sheet asks for the other. */
  ends: Partial<Pair>;
  /** What ties the two already. */
  current?: Involvement;
  onClose(): void;
}

/** Links an address and a project, changes the role, or parts them. */
export function ContactSheet({ ends, current, onClose }: Props): ReactElement {
  const t = useText();
  const engine = useEngine();
  const initial = { ...ends, role: current?.role || null };
  const handle = useFormHandle(initial, async ({ projectId = '', addressId = '', role }) => {
    await (current ? setContactRole : linkContact)(engine, { projectId, addressId }, role);
    onClose();
  });
  const removable = current && (current.links.length > 0 || current.address.projectId === current.project.id);

  async function unlink(): Promise<void> {
    const undo = await unlinkContact(engine, ends as Pair);
    onClose();
    notify(t(addresses.unlinked), undo);
  }

  return (
    <Form handle={handle}>
      <Sheet title={t(addresses.contact)} onClose={onClose} footer={<SaveFooter />}>
        {current && <Text variant="strong">{`${current.address.name} · ${current.project.name}`}</Text>}
        {!ends.addressId && <AddressField name="addressId" label={t(addresses.address)} />}
        {!ends.projectId && <ProjectField />}
        <TextField name="role" label={t(addresses.roleInProject)} />
        {removable && <Button kind="warn" icon="link-off" label={t(addresses.unlink)} onPress={unlink} />}
      </Sheet>
    </Form>
  );
}
