import type { Involvement, Pair } from '@forestry/sync/addresses/links';
import { Fragment, useState, type ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { useText } from '@/hooks/use-text';
import { addresses } from '@/locales/addresses';
import { ContactSheet } from './contact-sheet';

interface Props {
  /** The project or the address whose page this is. */
  end: Partial<Pair>;
  involvements: readonly Involvement[] | undefined;
  addLabel: string;
  renderRow(involvement: Involvement, part: string, editButton: ReactElement): ReactElement;
}

/** The links between addresses and projects, seen from either end, with the buttons that edit and add them. */
export function Involvements({ end, involvements, addLabel, renderRow }: Props): ReactElement {
  const t = useText();
  const [sheet, setSheet] = useState<{ ends: Partial<Pair>; current?: Involvement }>();
  return (
    <>
      {involvements?.map((current) => {
        const { address, project, customer, role } = current;
        const ends = { addressId: address.id, projectId: project.id };
        const part = [...new Set([customer && t(addresses.customer), role])].filter(Boolean).join(', ');
        const label = t(addresses.editRole, { name: (end.projectId ? address : project).name });
        const edit = <IconButton icon="edit" label={label} onPress={() => setSheet({ ends, current })} />;
        return <Fragment key={`${project.id}|${address.id}`}>{renderRow(current, part, edit)}</Fragment>;
      })}
      <Column padded>
        <Button icon="add" label={addLabel} onPress={() => setSheet({ ends: end })} />
      </Column>
      {sheet && <ContactSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </>
  );
}
