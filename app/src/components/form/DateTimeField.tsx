import { useDevice } from '../../contexts/DeviceContext';
import type { DateTimeInputProps } from '../../device/dateTime';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface Props extends Pick<DateTimeInputProps, 'mode' | 'label'> {
  name: string;
  hint?: string;
  /** Called with the new value, for a field that must follow this one. */
  onPicked?: (value: string) => void;
}

export function DateTimeField({ name, hint, onPicked, ...input }: Props) {
  const { DateTimeInput } = useDevice();
  const { value, error, change } = useFormField<string>(name);
  return (
    <FieldFrame label={input.label} hint={hint} error={error}>
      <DateTimeInput
        {...input}
        value={value}
        onChange={picked => {
          change(picked);
          onPicked?.(picked);
        }}
      />
    </FieldFrame>
  );
}
