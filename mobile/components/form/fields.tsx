import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/button';
import { Choice, Toggle, type Option } from '@/components/ui/chips';
import { Input, Labelled, useBoxStyle, type InputProps } from '@/components/ui/input';
import { Column, Inline } from '@/components/ui/layout';
import { Select, type SelectProps } from '@/components/ui/select';
import { useFormat, useText } from '@/hooks/use-text';
import { DateInput } from '@/lib/date-input';
import { common } from '@/locales/common';
import { useField, useSubmit } from './form';

export interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function TextField({ name, hint, ...props }: FieldProps & InputProps): ReactElement {
  const { value, onChange, error, attach } = useField<string>(name);
  const submit = useSubmit();
  return (
    <Labelled label={props.label} error={error} hint={hint}>
      <Input
        ref={attach}
        value={value ?? ''}
        onChangeText={(text) => onChange(text || null)}
        invalid={!!error}
        onSubmitEditing={props.multiline ? undefined : submit}
        {...props}
      />
    </Labelled>
  );
}

export function ChoiceField<T>({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: readonly Option<T>[] }): ReactElement {
  const { value, onChange, error } = useField<T>(name);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Choice<T | null | undefined>
        label={label}
        options={options}
        value={value}
        onChange={(chosen) => onChange(chosen ?? null)}
      />
    </Labelled>
  );
}

export function SelectField({
  name,
  hint,
  ...props
}: FieldProps & Omit<SelectProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, error } = useField<string>(name);
  return (
    <Labelled label={props.label} error={error} hint={hint}>
      <Select {...props} value={value} onChange={onChange} invalid={!!error} />
    </Labelled>
  );
}

export function ToggleField({ name, label }: FieldProps): ReactElement {
  const { value, onChange } = useField<boolean>(name);
  return <Toggle label={label} value={!!value} onChange={onChange} />;
}

/** A date as `YYYY-MM-DD`, or a time of day as `HH:mm`. */
export function DateField({
  name,
  label,
  hint,
  mode = 'date',
  optional,
}: FieldProps & { mode?: 'date' | 'time'; optional?: boolean }): ReactElement {
  const t = useText();
  const format = useFormat();
  const { value = null, onChange, error } = useField<string>(name);
  const shown = value && mode === 'date' ? format.date(value) : (value ?? '');
  const texts = { confirm: t(common.ok), cancel: t(common.cancel) };
  const style = useBoxStyle(!!error);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Inline gap="xs">
        <Column grow>
          <DateInput
            mode={mode}
            label={label}
            value={value}
            shown={shown}
            onChange={onChange}
            texts={texts}
            style={style}
          />
        </Column>
        {optional && value ? (
          <IconButton icon="close" label={t(common.clear, { name: label })} onPress={() => onChange(null)} />
        ) : null}
      </Inline>
    </Labelled>
  );
}
