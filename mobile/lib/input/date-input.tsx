import { fromLocalDate, toLocalDate } from '@forestry/core/calendar/dates';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, Pressable, Text, type TextStyle } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';

export interface DateInputProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange(value: string | null): void;
  /** What is in the box is no date or time, such as 31 April. A phone's picker never gives one. */
  onUnreadable(): void;
  label: string;
  /** The value as the user's locale writes it. */
  shown: string;
  /** The app's, such as `de`. Android's picker follows the system's alone. */
  language: string;
  texts: { confirm: string; cancel: string };
  /** Its font size already follows the system's. */
  style: TextStyle;
}

/** Without this, the library's `Modal` turns an iPhone's screen upright. */
const ANY_WAY_UP = { supportedOrientations: ['portrait', 'portrait-upside-down', 'landscape'] };
const PRESSED = { opacity: 0.6 };

/** The platform's own picker. */
export function DateInput({
  mode,
  value,
  onChange,
  label,
  shown,
  language,
  texts,
  style,
}: DateInputProps): ReactElement {
  // The picker's own default is the moment at which the app started, which may be days ago.
  const [openAt, open] = useState<Date>();
  function onPress(): void {
    Keyboard.dismiss();
    open(!value ? new Date() : mode === 'date' ? toLocalDate(value) : new Date(`2000-01-01T${value}`));
  }
  return (
    <>
      <Pressable role="button" aria-label={`${label} ${shown}`} onPress={onPress}>
        {({ pressed }) => (
          <Text allowFontScaling={false} style={[style, pressed && PRESSED]}>
            {shown || '–'}
          </Text>
        )}
      </Pressable>
      <DateTimePicker
        isVisible={!!openAt}
        mode={mode}
        date={openAt}
        is24Hour
        // iOS takes the 24-hour clock from the locale, and every Swiss one has it.
        locale={`${language}-CH`}
        modalPropsIOS={ANY_WAY_UP}
        confirmTextIOS={texts.confirm}
        cancelTextIOS={texts.cancel}
        onCancel={() => open(undefined)}
        onConfirm={(date) => {
          open(undefined);
          onChange(mode === 'date' ? fromLocalDate(date) : format(date, 'HH:mm'));
        }}
      />
    </>
  );
}
