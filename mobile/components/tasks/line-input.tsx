import type { ReactElement, ReactNode } from 'react';
import { IconButton } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { Inline } from '@/components/ui/layout';
import { useTextScale } from '@/hooks/use-text-scale';
import type { Line } from './use-line';

/** With less room, as under large text, the buttons go below the line. */
const LEAST_WIDTH = 130;

interface Props {
  line: Line;
  label: string;
  addLabel: string;
  onAdd(text: string): Promise<unknown>;
  children?: ReactNode;
}

/** It keeps the focus after Enter, for the next line. */
export function LineInput({ line, label, addLabel, onAdd, children }: Props): ReactElement {
  const scale = useTextScale();
  const submit = (): void => void line.submit(onAdd);
  return (
    <Inline wrap gap="xs">
      <Input
        label={label}
        placeholder={label}
        value={line.text}
        onChangeText={line.setText}
        onSubmitEditing={submit}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="done"
        style={{ flexGrow: 1, flexShrink: 1, flexBasis: LEAST_WIDTH * scale }}
      />
      <IconButton icon="add" label={addLabel} disabled={!line.text.trim()} onPress={submit} />
      {children}
    </Inline>
  );
}
