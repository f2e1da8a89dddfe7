import type { ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import type { DateInputProps } from './date-input';

const AS_TEXT_INPUT = {
  boxSizing: 'border-box',
  borderStyle: 'solid',
  fontFamily: 'System',
  minWidth: 0,
  width: '100%',
};

export function DateInput({ mode, value, onChange, label, style }: DateInputProps): ReactElement {
  return createElement('input', {
    type: mode,
    value: value ?? '',
    max: mode === 'date' ? '2999-12-31' : undefined,
    'aria-label': label,
    onChange: ({ target }: { target: HTMLInputElement }) => onChange(target.value || null),
    style: [style, AS_TEXT_INPUT],
  });
}
