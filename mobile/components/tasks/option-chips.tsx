import { useState, type ReactElement } from 'react';
import { useProjectOptions } from '@/components/projects/project-field';
import { Chip, type Option } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { OptionSheet } from '@/components/ui/select';
import { useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { tasks } from '@/locales/tasks';
import { usePeopleOptions } from './people';

interface Props {
  value: string | null | undefined;
  onChange(value: string | null): void;
  /** The label of the option that chooses nothing. */
  none: string;
}

function OptionChip({ icon, ...props }: Props & { icon: IconName; label: string; options: Option[] }): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <Chip icon={icon} label={chosen?.label ?? props.label} selected={!!props.value} onPress={() => setOpen(true)} />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PersonChip(props: Props): ReactElement {
  const t = useText();
  return <OptionChip {...props} icon="person" label={t(tasks.assignee)} options={usePeopleOptions(props.value)} />;
}

export function ProjectChip(props: Props): ReactElement {
  const t = useText();
  return <OptionChip {...props} icon="assignment" label={t(common.project)} options={useProjectOptions(props.value)} />;
}
