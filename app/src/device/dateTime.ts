import type { ComponentType } from 'react';

export interface DateTimeInputProps {
  mode: 'time' | 'date';
  /** What a screen reader calls it. */
  label: string;
  /** `HH:mm` or `YYYY-MM-DD`, in no time zone. */
  value: string;
  onChange: (value: string) => void;
}

/** A control that shows its value and opens the system's own picker. */
export type DateTimeInputComponent = ComponentType<DateTimeInputProps>;
