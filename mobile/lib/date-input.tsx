import { fromLocalDate, toLocalDate } from '@forestry/core/calendar/dates';
import { format } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Pressable, Text, type TextStyle } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange(value: string | null): void;
  label: string;
  /** The value as the user's locale writes it. */
  shown: string;
  texts: { confirm: string; cancel: string };
  style: TextStyle;
}

/** The platform's own picker. */
export function DateInput({ mode, value, onChange, label, shown, texts, style }: DateInputProps): ReactElement {
  const [open, setOpen] = useState(false);
  const picked = !value ? undefined : mode === 'date' ? toLocalDate(value) : new Date(`2000-01-01T${value}`);
  return (
    <>
      <Pressable role="button" aria-label={`${label} ${shown}`} onPress={() => setOpen(true)}>
        <Text style={style}>{shown || '–'}</Text>
      </Pressable>
      <DateTimePicker
        isVisible={open}
        mode={mode}
        date={picked}
        is24Hour
        confirmTextIOS={texts.confirm}
        cancelTextIOS={texts.cancel}
        onCancel={() => setOpen(false)}
        onConfirm={(date) => {
          setOpen(false);
          onChange(mode === 'date' ? fromLocalDate(date) : format(date, 'HH:mm'));
        }}
      />
    </>
  );
}
