import type { Filter } from '@forestry/sync/records';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { List } from '@/components/ui/list';
import { EmptyState } from '@/components/ui/notice';
import { SectionHeading } from '@/components/ui/row';
import { usePaged } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { tasks } from '@/locales/tasks';
import { TaskRow } from './task-row';
import { isFiltered, readView, withHeadings, type Heading, type TaskView, type ViewedTask } from './task-view';
import { useSeeing } from './use-task-count';

interface Props {
  view: TaskView;
  filter: Filter<'task'>;
  today: string;
  header: ReactElement | undefined;
  openId?: string;
  onOpen(id: string): void;
  /** The selected tasks, while several are being selected. */
  chosen: ReadonlySet<string> | undefined;
  onChoose(id: string): void;
}

const EMPTY = { mine: tasks.emptyMine, all: tasks.emptyAll, done: tasks.emptyDone };
const KNOWN = { due: 'assigneeId', assigneeId: 'assigneeId', projectId: 'projectId', done: undefined } as const;
const typeOf = (row: ViewedTask | Heading): string => ('heading' in row ? 'heading' : 'task');

export function TaskList({ view, filter, today, header, openId, onOpen, chosen, onChoose }: Props): ReactElement {
  const t = useText();
  const format = useFormat();
  const narrowed = !!view.search || isFiltered(view);
  const seen = useSeeing(view.tab === 'mine' && !narrowed);
  const { rows, loadMore } = usePaged(
    [view.tab, view.by, filter],
    (read, limit) => readView(read, view, filter, limit),
    ['task'],
  );
  const list = useRef<FlashListRef<ViewedTask | Heading>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view]);
  return (
    <List
      ref={list}
      rows={rows && withHeadings(rows, today, { t, format })}
      loadMore={loadMore}
      getItemType={typeOf}
      header={header}
      empty={
        <EmptyState icon={narrowed ? 'search-off' : 'task-alt'} text={t(narrowed ? tasks.noMatch : EMPTY[view.tab])} />
      }
      renderRow={(row) =>
        'heading' in row ? (
          <SectionHeading title={row.heading} value={row.count ? format.number(row.count) : undefined} />
        ) : (
          <TaskRow
            task={row}
            today={today}
            without={KNOWN[row.grouping]}
            fresh={row.grouping === 'due' && seen !== undefined && (row.assignedAt ?? '') > seen}
            highlighted={row.id === openId}
            chosen={chosen?.has(row.id)}
            onChoose={() => onChoose(row.id)}
            onOpen={() => onOpen(row.id)}
          />
        )
      }
    />
  );
}
