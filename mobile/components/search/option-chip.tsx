import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/chips';
import type { IconName } from '@/components/ui/icon';
import { OptionSheet, type SelectProps } from '@/components/ui/select';

/** A chip that opens a sheet to choose from, and then shows the choice. */
export function OptionChip({ icon = 'arrow-drop-down', ...props }: SelectProps & { icon?: IconName }): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = props.options.find(({ value }) => value === props.value);
  return (
    <>
      <Chip icon={icon} label={chosen?.label ?? props.label} selected={!!props.value} onPress={() => setOpen(true)} />
      {open && <OptionSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
