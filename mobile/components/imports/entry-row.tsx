import type { AddressValues } from '@forestry/core/addresses/address';
import { postalLines } from '@forestry/core/addresses/channels';
import type { Entry } from '@forestry/core/imports/subject';
import type { Task } from '@forestry/core/tasks/task';
import type { ReactElement } from 'react';
import { Toggle } from '@/components/ui/chips';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useFormat, useText } from '@/hooks/use-text';
import { columnNames, imports } from '@/locales/imports';
import { TickBox } from './tick-box';
import { placeText } from './wording';

interface Props {
  entry: Entry;
  withLine: boolean;
  /** Absent if importing it would change nothing. */
  chosen?: boolean;
  toggle(): void;
  /** For an address that may be a namesake of the known one. */
  setAsNew(asNew: boolean): void;
}

/** An address or a task as it would be saved. */
export function EntryRow({ entry, withLine, chosen, toggle, setAsNew }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const values: Partial<AddressValues & Task> = entry.values;
  const steps = entry.records.length - 1;
  const more = entry.completion ? t(imports.adds, { texts: entry.completion.texts.join(', ') }) : undefined;
  return (
    <Row
      title={entry.title}
      detail={[
        withLine && placeText(t, entry),
        values.organisation,
        values.phone,
        values.email,
        postalLines(values).join(', '),
        values.dueDate && `${format.date(values.dueDate)} ${values.dueTime ?? ''}`.trim(),
        values.repeat && t(columnNames.repeat),
        values.done && t(columnNames.done),
        steps > 0 && t(imports.steps, { n: steps }),
      ]}
      before={
        chosen !== undefined && (
          <TickBox label={t(imports.take, { name: entry.title })} ticked={chosen} toggle={toggle} />
        )
      }
    >
      {more ? <Text>{more}</Text> : null}
      {!more && values.notes ? (
        <Text variant="detail" numberOfLines={2}>
          {values.notes.replace(/\n+/g, ' · ')}
        </Text>
      ) : null}
      {entry.asNew && <Toggle label={t(imports.asNew)} value={entry.records.length > 0} onChange={setAsNew} />}
    </Row>
  );
}
