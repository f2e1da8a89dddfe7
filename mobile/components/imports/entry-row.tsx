import type { AddressValues } from '@forestry/core/addresses/address';
import { postalLines } from '@forestry/core/addresses/channels';
import type { Entry } from '@forestry/core/imports/subject';
import type { Task } from '@forestry/core/tasks/task';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { SIZE, SPACE } from '@/constants/tokens';
import { useFormat, useText } from '@/hooks/use-text';
import { columnNames, imports } from '@/locales/imports';
import { placeText } from './wording';
import { Tap } from '@/components/ui/tap';

interface Props {
  entry: Entry;
  withLine: boolean;
  /** Absent if importing it would change nothing. */
  chosen?: boolean;
  toggle(): void;
}

/** An address or a task as it would be saved. */
export function EntryRow({ entry, withLine, chosen, toggle }: Props): ReactElement {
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
          <Tap
            role="checkbox"
            aria-checked={chosen}
            aria-label={t(imports.take, { name: entry.title })}
            onPress={toggle}
            style={({ pressed }) => [styles.box, pressed && styles.pressed]}
          >
            <Icon name={chosen ? 'check-box' : 'check-box-outline-blank'} color="primary" />
          </Tap>
        )
      }
    >
      {more ? <Text>{more}</Text> : null}
      {!more && values.notes ? (
        <Text variant="detail" numberOfLines={2}>
          {values.notes.replace(/\n+/g, ' · ')}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { minWidth: SIZE.touch, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACE.md },
  pressed: { opacity: 0.6 },
});
