import { Checkbox } from '../Checkbox';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

export function CheckboxField({
  name,
  label,
}: {
  name: string;
  label: string;
}) {
  const { value, error, change } = useFormField<boolean>(name);
  return (
    <FieldFrame error={error}>
      <Checkbox label={label} checked={value} onChange={change} />
    </FieldFrame>
  );
}
