import type { EntityName } from '@forestry/core/records/types';
import { listNewHomes, moveLateWork, saveAsNew } from '@forestry/sync/queue/late-work';
import type { Queued } from '@forestry/sync/queue/settle';
import { useState, type ReactElement } from 'react';
import { describeRecord } from '@/components/records/kinds';
import { Button } from '@/components/ui/button';
import { OptionSheet } from '@/components/ui/select';
import { attempt } from '@/hooks/use-action';
import { useLive } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { sync } from '@/locales/sync';
import { useEngine } from '@/stores/session';

/** What can be done with work on a record that has been erased, or on a part of one. */
export function LateWorkChoice({ refused: { item, problem } }: { refused: Queued }): ReactElement {
  const t = useText();
  const engine = useEngine();
  const [choosing, setChoosing] = useState(false);
  const entity = item.entity as EntityName;
  const field = problem?.field;
  if (!field) {
    return (
      <Button
        kind="primary"
        icon="add"
        label={t(sync.saveAsNew)}
        onPress={() => saveAsNew(engine, entity, item.recordId)}
      />
    );
  }
  return (
    <>
      <Button kind="primary" icon="drive-file-move" label={t(sync.move)} onPress={() => setChoosing(true)} />
      {choosing && <NewHomeSheet entity={entity} id={item.recordId} field={field} onClose={() => setChoosing(false)} />}
    </>
  );
}

interface SheetProps {
  entity: EntityName;
  id: string;
  field: string;
  onClose(): void;
}

function NewHomeSheet({ entity, id, field, onClose }: SheetProps): ReactElement | null {
  const wording = { t: useText(), format: useFormat() };
  const engine = useEngine();
  const found = useLive([entity, id, field], (read) => listNewHomes(read, { entity, id }, field));
  if (!found) return null;
  const options = found.homes.map((home) => {
    const { label, title } = describeRecord(home.entity, home.record, wording);
    return { value: home.record.id, label: title, detail: label };
  });
  return (
    <OptionSheet
      label={wording.t(sync.move)}
      options={options}
      value={null}
      onChange={(target) => target && attempt(() => moveLateWork(engine, found.erasedId, target))}
      onClose={onClose}
    />
  );
}
