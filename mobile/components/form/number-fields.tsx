import { isAmbiguous, readNumber } from '@forestry/core/numbers/typed-number';
import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { Input, Labelled, type InputProps } from '@/components/ui/input';
import { Inline } from '@/components/ui/layout';
import { useFormat, useText } from '@/hooks/use-text';
import { useTextScale } from '@/hooks/use-text-scale';
import { input } from '@/locales/input';
import type { FieldProps } from './fields';
import { useField, useSubmit, useUnreadable } from './form';

/** A number, or the text as it was typed if it is none. The record's rules then refuse it at its field. */
export type Typed = number | string | null;

function read(text: string, belowThousand?: boolean): Typed {
  const number = readNumber(text);
  return Number.isNaN(number) || (isAmbiguous(text) && !belowThousand) ? text : number;
}

interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  value: Typed | undefined;
  onChange(value: Typed): void;
  /** The decimal keypad has no minus. */
  signed?: boolean;
  /** It never reaches a thousand, so `1,250` can only have decimals. */
  belowThousand?: boolean;
}

export function NumberInput({
  value = null,
  onChange,
  signed,
  belowThousand,
  ...props
}: NumberInputProps): ReactElement {
  const separator = useFormat().number(0.5)[1]!;
  const submit = useSubmit();
  const [typed, setTyped] = useState('');
  // What is being typed stays as it is ("1,"), until the value is changed from outside.
  const text = read(typed, belowThousand) === value ? typed : String(value ?? '').replace('.', separator);
  function type(next: string): void {
    setTyped(next);
    onChange(read(next, belowThousand));
  }
  return (
    <Input
      inputMode={signed ? 'text' : 'decimal'}
      value={text}
      onChangeText={type}
      onSubmitEditing={submit}
      selectTextOnFocus
      {...props}
    />
  );
}

export function NumberField({
  name,
  hint,
  ...props
}: FieldProps & Omit<NumberInputProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, error, attach } = useField<Typed>(name);
  const t = useText();
  const ambiguous = typeof value === 'string' && isAmbiguous(value) ? value.trim() : undefined;
  const readings = ambiguous && { whole: ambiguous.replace(/[.,]/, "'"), decimal: `${ambiguous}0` };
  useUnreadable(name, readings && t(input.ambiguous, readings));
  return (
    <Labelled label={props.label} error={error} hint={hint}>
      <NumberInput ref={attach} value={value} onChange={onChange} invalid={!!error} {...props} />
    </Labelled>
  );
}

interface ListProps extends FieldProps, Pick<InputProps, 'onSubmitEditing' | 'submitBehavior' | 'blurOnSubmit'> {
  itemLabel(position: number): string;
  addLabel: string;
  /** How many boxes there are at first. */
  boxes: number;
}

const BOX_WIDTH = 68;

/** Several measurements of one kind. Empty boxes stay in the value as `null`; `filled` leaves them out. */
export function NumberListField({ name, label, hint, itemLabel, addLabel, boxes, ...props }: ListProps): ReactElement {
  const { value, onChange, error, attach } = useField<Typed[]>(name);
  const width = BOX_WIDTH * useTextScale();
  const values = Array.from({ length: Math.max(boxes, value?.length ?? 0) }, (_, index) => value?.[index] ?? null);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Inline wrap>
        {values.map((item, index) => (
          <NumberInput
            key={index}
            ref={index === 0 ? attach : undefined}
            label={itemLabel(index + 1)}
            value={item}
            onChange={(next) => onChange(values.map((other, at) => (at === index ? next : other)))}
            invalid={!!error}
            belowThousand
            style={{ width }}
            {...props}
          />
        ))}
        <IconButton repeats icon="add" label={addLabel} onPress={() => onChange([...values, null])} />
      </Inline>
    </Labelled>
  );
}

export const filled = (values: readonly Typed[] | null | undefined): number[] =>
  (values ?? []).filter((value) => value !== null) as number[];
