import { WeekdayPicker } from '../WeekdayPicker';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

export function WeekdaysField({
  name,
  label,
}: {
  name: string;
  label: string;
}) {
  const { value, error, change } = useFormField<number[]>(name);
  return (
    <FieldFrame label={label} error={error}>
      <WeekdayPicker label={label} weekdays={value} onChange={change} />
    </FieldFrame>
  );
}
