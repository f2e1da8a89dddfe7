import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Input } from '@/components/ui/input';
import { Inline } from '@/components/ui/layout';
import type { Line } from './use-line';

interface Props {
  line: Line;
  label: string;
  addLabel: string;
  onAdd(text: string): Promise<unknown>;
  children?: ReactNode;
}

/** It keeps the focus after Enter, for the next line. */
export function LineInput({ line, label, addLabel, onAdd, children }: Props): ReactElement {
  const submit = (): void => void line.submit(onAdd);
  return (
    <Inline gap="xs">
      <Input
        label={label}
        placeholder={label}
        value={line.text}
        onChangeText={line.setText}
        onSubmitEditing={submit}
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="done"
        style={styles.input}
      />
      <IconButton icon="add" label={addLabel} disabled={!line.text.trim()} onPress={submit} />
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({ input: { flex: 1 } });
